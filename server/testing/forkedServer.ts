import { startBuiltServer } from './builtServer';
import { addSamples } from './demo/samples';

// For Jest, which cannot load the server itself. It lives until its parent disconnects.
const server = await startBuiltServer();
const samples = process.argv.includes('samples') ? await addSamples(server) : undefined;
const { user, token } = samples?.organizer ?? (await server.signIn());
// Some screens open only for a moderator.
if (samples) await server.runCommand('add-moderator', user.id);
process.on('disconnect', () => void server.stop());
process.send!({ url: server.url, account: { user, token }, ids: samples?.ids });
