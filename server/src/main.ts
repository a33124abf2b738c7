import path from 'node:path';
import { buildApp } from './app';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const app = await buildApp(path.join(import.meta.dirname, '../web'));
const address = await app.listen({ port: settings.PORT, host: settings.HOST });
console.log(`Pickleball Scoreboard is at ${address}`);
