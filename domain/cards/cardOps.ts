import { parseInput } from '../errors';
import { assertAdult } from '../households/roles';
import type { OpPayload } from '../sync/protocol';
import { createRow, mergeFields } from '../sync/row';
import { assertIdUnused, requireRow } from '../sync/rowStore';
import type { OpContext } from '../sync/tableRules';
import { cardChangesSchema, cardCodeSchema, cardFieldsSchema } from './schemas';

export function insertCard(payload: OpPayload, { store, actor, household, stamp }: OpContext): void {
  assertAdult(actor, 'add loyalty cards');
  const fields = parseInput(cardFieldsSchema, payload);
  assertIdUnused(store, 'loyalty_cards', payload.id);
  store.put('loyalty_cards', createRow(payload.id, household.id, stamp, { ...fields, deleted_at: null }));
}

/** `number` and `format` are always stamped together, so concurrent edits never leave a mismatched pair. */
export function updateCard(payload: OpPayload, { store, actor, stamp }: OpContext): void {
  assertAdult(actor, 'edit loyalty cards');
  const card = requireRow(store, 'loyalty_cards', payload.id);
  const changes = parseInput(cardChangesSchema, payload);
  const { number = card.number, format = card.format } = changes;
  const changesCode = changes.number !== undefined || changes.format !== undefined;
  const code = changesCode ? parseInput(cardCodeSchema, { number, format }) : {};
  store.put('loyalty_cards', mergeFields(card, { ...changes, ...code }, stamp));
}

export function deleteCard(payload: OpPayload, { store, actor, stamp, now }: OpContext): void {
  assertAdult(actor, 'delete loyalty cards');
  store.put('loyalty_cards', mergeFields(requireRow(store, 'loyalty_cards', payload.id), { deleted_at: now }, stamp));
}
