import { setUp } from './lib/setUp.mjs';

// npm runs this after every install in the checkout, and when it packs the folder for `npm pack` or for
// an install from a git URL. Only packing needs a build, and only packing sets this variable.
if (process.env.npm_package_resolved) {
  // The install that follows runs this script again.
  delete process.env.npm_package_resolved;
  await setUp();
}
