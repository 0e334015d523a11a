import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { flattenObject } from 'es-toolkit';

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const SOURCE_DIRECTORIES = ['.', 'components', 'contexts', 'domain', 'hooks', 'lib', 'navigation', 'screens', 'server'];

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function readFiles(directory: string, namePattern: RegExp) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { encoding: 'utf8', recursive: directory !== '.' })
    .filter((file) => namePattern.test(file) && !/node_modules|\.test\./.test(file))
    .map((file) => ({
      name: path.parse(file).name,
      text: readFileSync(path.join(ROOT_DIRECTORY, directory, file), 'utf8'),
    }));
}

/** Every text of `language`, by its full key. */
export function readTexts(language: string): Record<string, string> {
  const sections = readFiles(`locales/${language}`, /\.json$/).map(({ name, text }) => [name, JSON.parse(text)]);
  return flattenObject(Object.fromEntries(sections));
}

const productSource = SOURCE_DIRECTORIES.flatMap((directory) => readFiles(directory, /\.tsx?$/))
  .map(({ text }) => text)
  .join('\n');

/** The distinct values of the first group of `pattern` in the source of the app and the server. */
export function findInSource(pattern: RegExp): string[] {
  return [...new Set([...productSource.matchAll(pattern)].map((match) => match[1]))];
}
