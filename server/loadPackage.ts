import { createRequire } from 'node:module';

/** Loads a large package on first use, to keep an idle server small. */
export const loadPackage: <Exports>(name: string) => Exports = createRequire(__filename);
