import { isEqual, pickBy } from 'es-toolkit';

/** The fields that a form changed. Sending only these lets another phone's edits to the others survive. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  initial: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, field) => !isEqual(value, initial[field]));
}
