import { range } from 'es-toolkit';

import { setPlan } from '../../domain/households/plan';
import { changeHousehold } from '../../server/sync/householdTransaction';
import { buildInsert } from './ops';

/** `lines` are the texts of the ingredients. */
export function buildRecipe({ lines = [], ...fields } = {}) {
  return buildInsert('recipes', { title: 'Pancakes', ingredients: lines.map((text) => ({ text })), ...fields });
}

export function buildImports(importCount) {
  return range(importCount).map((index) => buildRecipe({ title: `Import ${index + 1}`, imported: true }));
}

export function grantPremium(server, { householdId }, expiresAt = null) {
  return changeHousehold(server.context, householdId, (store, now) =>
    setPlan(store, householdId, 'premium', expiresAt, now),
  );
}

export function buildJsonLdScript(value) {
  return `<script type="application/ld+json">${typeof value === 'string' ? value : JSON.stringify(value)}</script>`;
}

export const SOUP_JSON_LD = {
  '@type': 'Recipe',
  name: 'Leek soup',
  recipeIngredient: ['2 leeks', '1 litre stock'],
  recipeInstructions: ['Slice the leeks.', 'Simmer them.', 'Blend.'],
};
