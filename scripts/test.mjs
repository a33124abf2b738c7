import { run, runTogether } from './lib/run.mjs';
import { setUp } from './lib/setUp.mjs';

await setUp();
await runTogether(['prettier', '--check', '.'], ['npm', 'run', 'lint'], ['npm', 'run', 'typecheck']);
run('vitest', ['run']);
run('jest', [], { cwd: 'mobile' });
run('node', ['scripts/e2e.mjs']);

if (!process.env.TEST_DATABASE_URL)
  console.log(
    "\nSkipped: the server's tests on PostgreSQL, because TEST_DATABASE_URL is not set." +
      '\nWith PostgreSQL installed, `node scripts/withPostgres.mjs npm test` runs them too.',
  );
