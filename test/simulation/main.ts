// Usage: npm run simulate -- [--first-seed 0] [--count 10000]
import { parseArgs } from 'node:util';

import { range } from 'es-toolkit';
import { init } from 'i18next';

import { i18nOptions } from '../../locales/options';
import { startTestServer } from '../support/testServer';
import { runSchedule } from './runSchedule';

async function main() {
  const { values } = parseArgs({
    options: { 'first-seed': { type: 'string', default: '0' }, count: { type: 'string', default: '10000' } },
  });
  const seeds = range(Number(values.count)).map((index) => Number(values['first-seed']) + index);
  // The app reports each injected fault that it recovers from.
  console.warn = () => {};

  await init(i18nOptions);
  const server = await startTestServer();
  const eventCounts = {};
  let failureCount = 0;
  for (const seed of seeds) {
    try {
      await runSchedule(server, seed, eventCounts);
    } catch (error) {
      failureCount += 1;
      console.error(`Seed ${seed} failed: ${error.stack}`);
    }
  }
  await server.stop();

  console.log(eventCounts);
  console.log(`${seeds.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void main();
