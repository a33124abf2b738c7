export { startBuiltServer as startServer } from '../../server/testing/builtServer';
