import { isMainThread } from 'node:worker_threads';

import { DomainError } from '../../domain/errors';

export function echoInput(input) {
  return { input, isMainThread };
}

export function throwRefusal() {
  throw new DomainError(422, 'bad_document', 'The document is empty');
}

export function loopForever() {
  for (;;);
}

export function exhaustMemory() {
  const arrays = [];
  for (;;) arrays.push(new Array(100_000).fill(0));
}
