// Bundles the JavaScript for Android and iOS, which catches imports that only the web accepts.
import { scratchDir } from './lib/files';
import { expo } from './lib/run';

// Hermes ships no compiler for Linux on Arm.
const options = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await expo(
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  scratchDir('phones'),
  ...options,
);
