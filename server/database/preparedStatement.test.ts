import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from './preparedStatement';

test('only a bounded number of assembled statements are prepared', () => {
  const getStatement = createStatementCache();
  const statements = range(1000).map((index) => getStatement([`part ${index}`], () => `select ${index}`));

  expect(statements.filter(({ name }) => name)).toHaveLength(MAX_CACHED_STATEMENT_COUNT);
  expect(statements.at(-1)).toEqual({ text: 'select 999' });
});
