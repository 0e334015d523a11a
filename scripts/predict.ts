// Answers one JSON input a line with the product's own parsers, for scoring them on labelled data.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { DomainError } from '../domain/errors';

const PREDICTORS_DIRECTORY = path.join(__dirname, 'predictors');

async function main(setName = ''): Promise<void> {
  const setNames = readdirSync(PREDICTORS_DIRECTORY).map((fileName) => path.parse(fileName).name);
  if (!setNames.includes(setName)) throw new Error(`Usage: npm run predict -- <${setNames.join('|')}>`);
  const { predictAnswer } = (await import(`./predictors/${setName}.ts`)) as { predictAnswer(input: unknown): unknown };

  for (const line of (await text(process.stdin)).split('\n').filter((inputLine) => inputLine.trim())) {
    try {
      console.log(JSON.stringify((await predictAnswer(JSON.parse(line))) ?? null));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      console.log('null');
    }
  }
}

main(process.argv[2]).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
