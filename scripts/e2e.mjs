import { installChromiumIfMissing } from './lib/chromium.mjs';
import { run } from './lib/run.mjs';
import { setUp } from './lib/setUp.mjs';

await setUp();
installChromiumIfMissing();
run('playwright', ['test', ...process.argv.slice(2)]);
