import path from 'node:path';

/** Made by the build. This file and the bundle that it ends up in both lie two folders below the package's root. */
export const FONT_FOLDER = path.join(import.meta.dirname, '../../dist/fonts');
