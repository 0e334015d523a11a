import { foldText } from '../../domain/input/text';

// The first match wins, so dishes come before their main ingredients.
const EMOJI_PATTERNS: [string, RegExp][] = [
  ['🍲', /soup|stew|chili\b|suppe|eintopf|potage/],
  ['🥗', /salad|slaw|salat/],
  ['🍕', /pizza/],
  ['🌮', /taco|burrito|fajita|quesadilla/],
  ['🍛', /curry|\bdh?al\b/],
  ['🍝', /pasta|spaghetti|lasagn|macaroni|noodle|nudel|\bpates\b/],
  ['🥞', /pancake|waffle|crepe|pfannkuchen/],
  ['🍪', /cookie|biscuit|keks|platzchen/],
  ['🥧', /\bpie\b|\btarte?\b|quiche|crumble/],
  ['🍰', /cake\b|muffin|brownie|gateau|kuchen|torte/],
  ['🍞', /bread\b|\bpain\b|brot\b/],
  ['🐟', /fish|salmon|tuna|poisson|saumon|fisch|lachs/],
  ['🍗', /chicken|poulet|hahnchen/],
  ['🍚', /\brice\b|risotto|\briz\b|reis\b/],
  ['🍳', /\beggs?\b|omelet|frittata/],
];

/** Stands in for the photo of a recipe that has none. */
export function pickRecipeEmoji(title: string): string {
  const foldedTitle = foldText(title);
  return EMOJI_PATTERNS.find(([, pattern]) => pattern.test(foldedTitle))?.[0] ?? '🥘';
}
