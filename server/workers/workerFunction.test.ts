import path from 'node:path';

import { expect, test } from 'vitest';

import { DomainError } from '../../domain/errors';
import { createWorkerFunction } from './workerFunction';

const modulePath = path.join(__dirname, '../../test/support/workerTasks.ts');

function runTask(exportName, { input, timeoutMs = 40_000 } = {}) {
  return createWorkerFunction({ modulePath, exportName, timeoutMs })(input);
}

test('runs the function off the main thread', async () => {
  expect(await runTask('echoInput', { input: 'soup' })).toEqual({ input: 'soup', isMainThread: false });
});

test('passes a DomainError through', async () => {
  await expect(runTask('throwRefusal')).rejects.toStrictEqual(
    new DomainError(422, 'bad_document', 'The document is empty'),
  );
});

test('stops a task at its timeout', async () => {
  await expect(runTask('loopForever', { timeoutMs: 1000 })).rejects.toThrow('more than 1000 ms');
});

test('stops a task at the memory limit', async () => {
  await expect(runTask('exhaustMemory')).rejects.toThrow('more than 128 MB');
});

test('runs a task that waited behind runaway ones', async () => {
  const runaways = Promise.allSettled([1, 2].map(() => runTask('loopForever', { timeoutMs: 500 })));
  expect(await runTask('echoInput', { input: 1 })).toMatchObject({ input: 1 });
  await runaways;
});
