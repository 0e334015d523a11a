import { foldText } from '../../../domain/input/text';

export type SectionKind = 'ingredients' | 'steps' | 'other';

const MAX_LABEL_LENGTH = 60;
// What may follow a label: punctuation, a note in brackets, "for the sauce", or anything up to a colon.
const LABEL_ENDING_PATTERN = /^\P{L}*(\(.*\))?$|^ (&|for|pour|fur|para|per|voor|til) [^.]*$|:$/u;
// "Preparation time" and "Preparation: 20 min" open no section.
const DURATION_PATTERN = /^ time|\d ?(min|h\b|hour)/;

// Headings of recipe pages in the web's common languages. `other` names what follows a recipe.
const LABELS: Record<SectionKind, string> = {
  ingredients: `ingredients, ingredient, what you need, what you'll need, what you will need, you will need,
    you'll need, ingrédients, zutaten, ingredientes, ingredienti, ingrediente, ingrediënten, benodigdheden,
    ingredienser, ainekset, składniki, suroviny, ingredience, hozzávalók, sastojci, sestavine, malzemeler, υλικά,
    ингредиенты, інгредієнти, bahan, nguyên liệu, 材料, 食材, 用料, 재료`,
  steps: `instructions, instruction, directions, direction, method, steps, step by step, procedure, preparation,
    how to make, how to cook, how to prepare, what to do, make it, étapes, zubereitung, anleitung, so geht's,
    so wird's gemacht, preparación, elaboración, instrucciones, pasos, preparazione, procedimento, istruzioni,
    preparação, modo de preparo, modo de fazer, mod de preparare, bereiding, bereidingswijze, werkwijze, gör så här,
    instruktioner, tillagning, fremgangsmåte, fremgangsmåde, slik gjør du, valmistus, przygotowanie, postup,
    elkészítés, priprema, priprava, yapılışı, hazırlanışı, εκτέλεση, приготовление, приготування, cara membuat,
    cách làm, 作り方, 做法, 步骤, 만드는 법`,
  other: `notes, note, tips, tip, nutrition, nutritional, equipment, comments, reviews, related, share, video, tags,
    leave a, you may also, you might also, more recipes, did you make, tried this, rate this, storage, faq,
    variations, variation, substitutions,
    allergens, allergènes, allergene, special equipment, tools, about the author,
    commentaires, astuces, conseils, ustensiles, kommentare, nährwerte, tipps, tipp, notas, comentarios, consigli`,
};

const LABEL_PATTERNS = Object.entries(LABELS).map(([kind, labels]) => {
  const alternatives = labels.split(',').map(foldText).join('|');
  const prefix = String.raw`^\P{L}*(?:(?:the|recipe|cooking|les|la|die) )?`;
  return { kind: kind as SectionKind, pattern: new RegExp(String.raw`${prefix}(?:${alternatives})(?!\p{L})(.*)`, 'u') };
});

/** The section that `text` opens. A heading may go on after the label; any other line must be little more than the label. */
export function classifyLabel(text: string, isHeading: boolean): SectionKind | undefined {
  if (text.length > MAX_LABEL_LENGTH) return undefined;
  const foldedText = foldText(text).replaceAll('’', "'");
  return LABEL_PATTERNS.find(({ pattern }) => {
    const remainder = pattern.exec(foldedText)?.[1];
    if (remainder === undefined || DURATION_PATTERN.test(remainder)) return false;
    return isHeading || LABEL_ENDING_PATTERN.test(remainder);
  })?.kind;
}
