import { groupBy, mapValues, partition, sumBy, uniq } from 'es-toolkit';

import type { SyncResponse } from '../../domain/sync/protocol';
import type { RowChange } from './readPage';

const getSeparator = (index: number) => (index === 0 ? '' : ',');
const getTable = ({ table }: RowChange) => table;
const getRowKey = ({ table, id }: RowChange) => `${table} ${id}`;

/** Leaves out a row that was erased and then inserted again. */
function listRemovedIds(removals: RowChange[], upserts: RowChange[]): SyncResponse['removed'] {
  if (removals.length === 0) return {};
  const upsertKeys = new Set(upserts.map(getRowKey));
  const finalRemovals = removals.filter((removal) => !upsertKeys.has(getRowKey(removal)));
  return mapValues(groupBy(finalRemovals, getTable), (changes) => uniq(changes.map(({ id }) => id)));
}

/** Each part is encoded alone, because one emoji would make V8 hold and encode the joined text as UTF-16. */
function encodeParts(parts: string[]): Buffer {
  const buffer = Buffer.alloc(sumBy(parts, (part) => Buffer.byteLength(part)));
  let offset = 0;
  for (const part of parts) offset += buffer.write(part, offset);
  return buffer;
}

/** The rows' stored JSON is spliced in without being parsed. */
export function serializeSyncResponse(fields: Omit<SyncResponse, 'rows' | 'removed'>, changes: RowChange[]): Buffer {
  const [removals, upserts] = partition(changes, ({ json }) => json === null);
  const fieldsJson = JSON.stringify({ removed: listRemovedIds(removals, upserts), ...fields });
  const parts = [fieldsJson.slice(0, -1), ',"rows":{'];
  Object.entries(groupBy(upserts, getTable)).forEach(([table, rows], tableIndex) => {
    parts.push(
      `${getSeparator(tableIndex)}"${table}":[`,
      ...rows.map(({ json }, index) => getSeparator(index) + json),
      ']',
    );
  });
  parts.push('}}');
  return encodeParts(parts);
}
