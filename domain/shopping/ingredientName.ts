// Turns the words of a recipe line into the name of what one buys.

function buildAlternation(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, '[ -]')})`;
}

const ADVERB = buildAlternation(`
  very finely coarsely roughly thinly thickly freshly lightly loosely firmly tightly well slightly fully gently just
  evenly barely partially preferably about approximately finement grossièrement fraîchement fein grob frisch`);
const PREPARATION = buildAlternation(`
  chopped minced diced sliced grated shredded crushed cubed crumbled melted softened sifted beaten peeled seeded
  deseeded cored trimmed halved quartered mashed torn snipped packed squeezed julienned shaved rinsed
  drained washed cleaned scrubbed thawed defrosted chilled cooled warmed toasted cooked uncooked hulled shelled shucked
  deveined zested juiced divided separated smashed whisked pureed puréed cut cracked stemmed unpeeled hard_boiled
  hard_cooked poached steamed broiled sautéed sauteed leftover homemade store_bought packaged refrigerated lukewarm room_temperature
  (?:haché|émincé|râpé|fondu|ramolli|ciselé|coupé|pelé|épluché|battu|écrasé|tamisé|égoutté)e?s?
  (?:gehackt|gerieben|gewürfelt|geschmolzen|geschält|geschnitten|zerlassen|gepresst|gesiebt|lauwarm|weich)(?:e[nrs]?)?`);
const SIZE = buildAlternation(`
  (?:extra_)?large (?:small|medium|large|good)_sized? medium_large medium small big jumbo heaping heaped scant generous
  level rounded thin thick sm med lg [\\d/¼-¾⅐-⅞]+_(?:inch|cm)(?:_(?:thick|wide|long|chunks|cubes|pieces|dice))?
  gros(?:ses?)? (?:klein|mittelgroß|groß)e[nrs]?`);
const DESCRIPTOR = `(?:${ADVERB}[ -]){0,2}(?:${PREPARATION}|${SIZE})`;

/** Products that are sold prepared, so that the preparation is part of the name. */
const PREPARED_PRODUCT =
  /^(?:(?:chopped|diced|crushed|peeled) tomatoes|minced (?:beef|lamb|pork|meat|turkey|chicken)|crushed (?:red pepper|pineapple)|sliced bread|cracked wheat|toasted sesame oil)/i;
const LEADING_DESCRIPTOR = new RegExp(`^${DESCRIPTOR},?(?: and| or| to)? |^${ADVERB} (?:ground )?`, 'i');
const TRAILING_PREPARATION = new RegExp(
  ` (?:${ADVERB} ){0,2}${PREPARATION}(?: (?:(?:and|into|in|with|according|en|et|und) |[\\d¼-¾⅐-⅞]).*)?$`,
  'i',
);
const TRAILING_PURPOSE =
  / (?:(?:or |plus )?(?:more )?to (?:taste|serve|garnish|decorate|finish|cover|dust|glaze|grease|sprinkle|drizzle|brush|fry|coat|top)|(?:mixed|dissolved|soaked|combined) (?:with|in)|for|plus|such as|like|as (?:needed|desired|required)|if (?:needed|desired|available)|at room|from|optional|pour|selon|au goût|facultatif|zum|zur|für|nach (?:geschmack|belieben|bedarf))(?: .*)?$/i;
/** An adjective before a comma, which therefore does not end the name: "boneless, skinless chicken". */
const LISTED_ADJECTIVE =
  /^(boneless|skinless|bone-in|skin-on|fresh|raw|firm|soft|cold|warm|hot|lean|sweet|tart|whole|organic|natural|plain|unsalted|salted|unsweetened|unbleached|roasted|dried|frozen|canned|long|light|dark|dry|crusty|creamy|fine|coarse|ripe),/i;

function removeLeadingDescriptors(text: string): string {
  let name = text;
  while (LEADING_DESCRIPTOR.test(name) && !PREPARED_PRODUCT.test(name)) name = name.replace(LEADING_DESCRIPTOR, '');
  return name;
}

export function removeBracketedNotes(text: string): string {
  const note = / ?[([][^()[\]]*[)\]]/g;
  // Twice, for a note inside a note.
  return text.replace(note, '').replace(note, '');
}

/** "finely chopped onion, divided" is "onion". Returns an empty string if no name is left. */
export function removePreparation(text: string): string {
  const words = removeLeadingDescriptors(removeBracketedNotes(text).replace(/^[ ,]+|[*†®™]/g, ''));
  const [clause = ''] = words.replace(LISTED_ADJECTIVE, '$1').split(/[,;](?!\d)| [-–—] /);
  return clause.replace(TRAILING_PURPOSE, '').replace(TRAILING_PREPARATION, '').replace(/[.:]$/, '').trim();
}
