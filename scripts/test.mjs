import { run } from './lib/run.mjs';
import { setUp } from './lib/setUp.mjs';

await setUp();
run('prettier', ['--check', '.']);
run('npm', ['run', 'lint']);
run('npm', ['run', 'typecheck']);
run('vitest', ['run']);
run('jest', [], { cwd: 'mobile' });
run('node', ['scripts/e2e.mjs']);
