import { createRequire } from 'node:module';

/**
 * Loads a large package on first use, to keep an idle server small. `import()` would pass each of its files
 * through tsx's loader thread, which takes several times the memory.
 */
export const loadPackage: <Exports>(name: string) => Exports = createRequire(__filename);
