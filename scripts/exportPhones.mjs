import { run } from './lib/run.mjs';
import { setUp } from './lib/setUp.mjs';

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await setUp();
run(
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '../.cache/phones', ...bytecode],
  { cwd: 'mobile' },
);
