import { parseIngredientLine } from '../../domain/shopping/itemLine';
import { parseAmount, TERM_SEPARATOR } from '../../domain/shopping/quantity';
import { findUnit } from '../../domain/shopping/units';

/** Reads the parsed quantity as merging does, to give its first number and unit. */
export function predictAnswer({ text }: { text: string }) {
  const { name, quantity } = parseIngredientLine(text);
  const [firstTerm = ''] = (quantity ?? '').split(TERM_SEPARATOR);
  const amount = parseAmount(firstTerm);
  const unit = amount?.unit ?? findUnit(firstTerm.slice(firstTerm.lastIndexOf(' ') + 1));
  return { name, quantity: amount?.min ?? null, unit: unit?.id ?? null };
}
