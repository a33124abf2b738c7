import { startBuiltServer } from './builtServer';

// For Jest, which cannot load the server itself. It lives until its parent disconnects.
const server = await startBuiltServer();
const { user, token } = await server.signIn();
process.on('disconnect', () => void server.stop());
process.send!({ url: server.url, user, token });
