import { once } from 'es-toolkit';
import { unitsOfMeasure } from 'parse-ingredient';

import { foldText } from '../input/text';

/** One spelling of a unit. Spellings of the same unit share `id`, its English singular. */
export interface Unit {
  id: string;
  singular: string;
  plural: string;
}

/** What parse-ingredient lacks: more English units, and French and German spellings, as "singular/plural". */
const EXTRA_SPELLINGS = {
  gram: 'gr, gm, gms, gramme/grammes, Gramm',
  kilogram: 'kgs, kilo/kilos, kilogramme/kilogrammes, Kilogramm',
  milliliter: 'mls, millilitre/millilitres',
  centiliter: 'cl, centiliter/centiliters, centilitre/centilitres, Zentiliter',
  deciliter: 'décilitre/décilitres, Deziliter',
  liter: 'ltr, litre/litres',
  'metric pound': 'Pfund, Pfd',
  tablespoon: `tbs, tbl, tbls, tblsp, tbsps, cuillère à soupe/cuillères à soupe, cuillerée à soupe/cuillerées à soupe,
    cuil. à soupe, c. à soupe, c. à s., càs, cs, EL, Esslöffel, Eßlöffel`,
  teaspoon: `tsps, cuillère à café/cuillères à café, cuillerée à café/cuillerées à café, cuillère à thé/cuillères à thé,
    cuil. à café, c. à café, c. à thé, c. à c., càc, cc, TL, Teelöffel`,
  cup: 'tasse/tasses, Tasse/Tassen',
  pinch: 'pincée/pincées, Prise/Prisen, Messerspitze/Messerspitzen, Msp',
  dash: 'trait/traits, Spritzer',
  drop: 'goutte/gouttes, Tropfen',
  dozen: 'doz, douzaine/douzaines, Dutzend',
  bag: 'Beutel, Tüte/Tüten, Netz/Netze',
  box: 'Schachtel/Schachteln',
  bunch: 'botte/bottes, Bund',
  can: 'tin/tins, boîte/boîtes, canette/canettes, Dose/Dosen',
  carton: 'brique/briques, Karton/Kartons',
  clove: 'gousse/gousses, Zehe/Zehen',
  head: 'tête/têtes, Kopf/Köpfe',
  pack: 'pk, paquet/paquets, Packung/Packungen, Päckchen, Pck, Paket/Pakete',
  piece: 'morceau/morceaux, Stück, Stk',
  sprig: 'brin/brins, Zweig/Zweige, Stiel/Stiele',
  stick: 'bâton/bâtons',
  ball: 'ball/balls, boule/boules, Kugel/Kugeln',
  bar: 'bar/bars, tablette/tablettes, Tafel/Tafeln',
  block: 'block/blocks, plaquette/plaquettes',
  bottle: 'bottle/bottles, bouteille/bouteilles, Flasche/Flaschen',
  branch: 'branch/branches, branche/branches',
  bulb: 'bulb/bulbs, Knolle/Knollen',
  bundle: 'bundle/bundles',
  case: 'case/cases, crate/crates, Kasten/Kästen, Kiste/Kisten',
  cube: 'cube/cubes, Würfel',
  dollop: 'dollop/dollops',
  drizzle: 'drizzle/drizzles',
  envelope: 'envelope/envelopes',
  glass: 'glass/glasses, verre/verres',
  handful: 'handful/handfuls, poignée/poignées, Handvoll',
  jar: 'jar/jars, bocal/bocaux, Glas/Gläser',
  jigger: 'jigger/jiggers',
  knob: 'knob/knobs',
  leaf: 'leaf/leaves, feuille/feuilles, Blatt/Blätter',
  link: 'link/links',
  loaf: 'loaf/loaves, Laib/Laibe',
  packet: 'packet/packets, pkt',
  pot: 'pot/pots, Becher',
  pouch: 'pouch/pouches',
  punnet: 'punnet/punnets, barquette/barquettes, Schale/Schalen',
  rasher: 'rasher/rashers',
  rib: 'rib/ribs',
  roll: 'roll/rolls, rouleau/rouleaux, Rolle/Rollen',
  sachet: 'sachet/sachets',
  scoop: 'scoop/scoops',
  sheet: 'sheet/sheets',
  slice: 'slice/slices, tranche/tranches, Scheibe/Scheiben',
  spear: 'spear/spears',
  splash: 'splash/splashes, Schuss',
  square: 'square/squares',
  stalk: 'stalk/stalks, Stange/Stangen',
  stem: 'stem/stems',
  strip: 'strip/strips',
  tub: 'tub/tubs',
  tube: 'tube/tubes, Tube/Tuben',
  wedge: 'wedge/wedges',
};

/** Units that convert exactly, with each one's size in the first. A cup or a pint depends on the country. */
const UNIT_FAMILIES: Record<string, number>[] = [
  { gram: 1, milligram: 0.001, kilogram: 1000 },
  { milliliter: 1, centiliter: 10, deciliter: 100, liter: 1000 },
  { ounce: 1, pound: 16 },
  { teaspoon: 1, tablespoon: 3 },
];

function getSpellingKey(spelling: string): string {
  return foldText(spelling).replace(/\([sne]{1,2}\)|[.\s]/g, '');
}

const getUnitsBySpelling = once(() => {
  const libraryUnits = Object.entries(unitsOfMeasure)
    // The library also counts sizes, such as "large", as units.
    .filter(([, { type }]) => type !== 'other')
    .flatMap(([id, { short, plural, alternates = [] }]) => [
      { id, singular: id, plural },
      ...[short, ...alternates].map((spelling) => ({ id, singular: spelling, plural: spelling })),
    ]);
  const extraUnits = Object.entries(EXTRA_SPELLINGS).flatMap(([id, spellings]) =>
    spellings.split(',').map((spelling) => {
      const [singular = '', plural = singular] = spelling.trim().split('/');
      return { id, singular, plural };
    }),
  );
  // Reversed, so that the first definition of a spelling wins.
  const units: Unit[] = [...libraryUnits, ...extraUnits].reverse();
  return new Map(units.flatMap((unit) => [unit.singular, unit.plural].map((form) => [getSpellingKey(form), unit])));
});

export function findUnit(spelling: string): Unit | undefined {
  // The one spelling whose case matters: T is a tablespoon.
  return getUnitsBySpelling().get(/^t\.?$/.test(spelling) ? 'tsp' : getSpellingKey(spelling));
}

/** A length usually gives an item's size, as in "9 inch pie crust", and not how much to buy. */
export function isLengthUnit({ id }: Unit): boolean {
  return unitsOfMeasure[id]?.type === 'length';
}

/** Whether the unit is a weight or a volume, rather than a container or a piece. */
export function isMeasureUnit(unit: Unit): boolean {
  return !isLengthUnit(unit) && unitsOfMeasure[getConversion(unit).baseId]?.conversionFactor !== undefined;
}

export function getConversion({ id }: Unit): { baseId: string; factor: number } {
  const family = UNIT_FAMILIES.find((factors) => id in factors) ?? {};
  return { baseId: Object.keys(family)[0] ?? id, factor: family[id] ?? 1 };
}
