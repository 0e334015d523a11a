import type { Document, Element, ParentNode } from 'domhandler';
import { maxBy } from 'es-toolkit';

import { LANGUAGES } from '../../../domain/languages';
import { guessAisle } from '../../../domain/shopping/aisles';
import { findYieldText, hasKitchenMeasure, hasMeasure, startsWithAmount } from './amounts';
import {
  countLeadingAmounts,
  listLabelledSections,
  listNamedSections,
  listPageLines,
  readSectionAfter,
  selectContent,
  type Page,
  type PageLine,
} from './sections';
import { listTexts, splitMarkupText } from './textLines';
import type { PageRecipe } from './types';

const NON_FOOD_AISLES = ['Household', 'Other'];

function readMetaContent(elements: Element[], property: string): string {
  const meta = elements.find(({ name, attribs }) => name === 'meta' && (attribs.property ?? attribs.name) === property);
  return meta?.attribs.content ?? '';
}

/** The heading that the document's title repeats, since an h1 alone is often the site's name. */
function findTitle({ lines, elements }: Page): string {
  const titleElement = elements.find(({ name }) => name === 'title');
  const [documentTitle = ''] = [
    ...splitMarkupText(readMetaContent(elements, 'og:title')),
    ...(titleElement ? listTexts(titleElement) : []),
  ];
  const siteName = readMetaContent(elements, 'og:site_name');
  const pageName = documentTitle.split(/ [|–—•·-] /).find((part) => part !== siteName) ?? '';
  const listHeadings = (level: number) =>
    lines.filter((line) => line.headingLevel === level && line.text !== siteName).map(({ text }) => text);
  const isInPageName = (heading: string) => pageName.toLowerCase().includes(heading.toLowerCase());
  const isMostOfPageName = (heading: string) => isInPageName(heading) && heading.length > pageName.length / 2;
  return listHeadings(1).find(isInPageName) ?? listHeadings(2).find(isMostOfPageName) ?? listHeadings(1)[0] ?? pageName;
}

/** The lists that measure in spoons or cups, which need no heading to be ingredients. */
function listMeasuredLists({ lines }: Page): PageLine[][] {
  const itemsByList = new Map<ParentNode | null, PageLine[]>();
  for (const line of lines.filter(({ isListItem }) => isListItem)) {
    const items = itemsByList.get(line.block.parent) ?? [];
    items.push(line);
    itemsByList.set(line.block.parent, items);
  }
  return [...itemsByList.values()]
    .filter((items) => items.filter(({ text }) => startsWithAmount(text) && hasKitchenMeasure(text)).length >= 2)
    .map((items) => selectContent('ingredients', items));
}

/** An article often discusses the ingredients before it lists them, so the section with the most amounts wins. */
function findIngredients(page: Page): PageLine[] {
  const pickBest = (sections: PageLine[][]) => maxBy(sections, countLeadingAmounts);
  return (
    pickBest(listLabelledSections('ingredients', page)) ??
    pickBest(listNamedSections('ingredients', page)) ??
    pickBest(listMeasuredLists(page)) ??
    []
  );
}

/** The first method after the ingredients. Where nothing names one, it is the text that follows them. */
function findSteps(page: Page, lastIngredient: PageLine | undefined): PageLine[] {
  const pickBest = (sections: PageLine[][]) =>
    sections.find(([firstLine]) => firstLine && lastIngredient && firstLine.index > lastIngredient.index) ??
    sections[0];
  return (
    pickBest(listLabelledSections('steps', page)) ??
    pickBest(listNamedSections('steps', page)) ??
    (lastIngredient ? readSectionAfter('steps', page, lastIngredient) : [])
  );
}

/** Reads the page's own title, ingredient list and method, as a person would find them. */
export function readVisibleRecipe(document: Document, elements: Element[]): PageRecipe {
  const page = { lines: listPageLines(document), elements };
  // A product's label also has ingredients and directions.
  const ingredients = /^product/i.test(readMetaContent(elements, 'og:type')) ? [] : findIngredients(page);
  return {
    title: findTitle(page),
    yieldText: page.lines.map(({ text }) => findYieldText(text)).find(Boolean) ?? '',
    ingredients: ingredients.map(({ text }) => text),
    steps: findSteps(page, ingredients.at(-1)).map(({ text }) => text),
    imageUrl: readMetaContent(elements, 'og:image'),
  };
}

/** Whether visible text without structured data is a whole recipe, and for food rather than, say, a shelf. */
export function isCompleteFoodRecipe({ ingredients, steps }: PageRecipe): boolean {
  const namesFood = (line: string) =>
    LANGUAGES.some((language) => !NON_FOOD_AISLES.includes(guessAisle(line, language)));
  const foodLineCount = ingredients.filter((line) => hasMeasure(line) || namesFood(line)).length;
  return steps.length > 0 && foodLineCount > ingredients.length / 5;
}
