import { hash } from 'node:crypto';

import type { QueryConfig } from 'pg';

/** A named statement, which PostgreSQL parses and plans once for each connection. */
export interface PreparedStatement {
  name: string;
  text: string;
}

export function prepareStatement(text: string): PreparedStatement {
  return { name: hash('sha1', text), text };
}

export const MAX_CACHED_STATEMENT_COUNT = 200;
/** Large mixed batches give longer lists, which rarely recur and would crowd out the common ones. */
const MAX_CACHED_PART_COUNT = 10;

/**
 * For SQL that is assembled from named parts. A connection keeps every prepared statement until it closes, so only a
 * bounded number are prepared, and the rest run unnamed.
 */
export function createStatementCache(): (partNames: string[], buildText: () => string) => QueryConfig {
  const statementsByKey = new Map<string, PreparedStatement>();
  return (partNames, buildText) => {
    const key = partNames.join(';');
    const hasRoom = partNames.length <= MAX_CACHED_PART_COUNT && statementsByKey.size < MAX_CACHED_STATEMENT_COUNT;
    if (hasRoom && !statementsByKey.has(key)) statementsByKey.set(key, prepareStatement(buildText()));
    return statementsByKey.get(key) ?? { text: buildText() };
  };
}
