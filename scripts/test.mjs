import { run, runTogether } from './lib/run.mjs';
import { setUp } from './lib/setUp.mjs';

await setUp();
await runTogether(['prettier', '--check', '.'], ['npm', 'run', 'lint'], ['npm', 'run', 'typecheck']);
run('vitest', ['run']);
run('jest', [], { cwd: 'mobile' });
run('node', ['scripts/e2e.mjs']);
