import type { Element, ParentNode } from 'domhandler';
import { dropWhile, sumBy, takeWhile, uniqWith } from 'es-toolkit';
import { DomUtils } from 'htmlparser2';

import { isGroupHeading } from '../../../domain/recipes/lines';
import { findYieldText, hasAmount, startsWithAmount } from './amounts';
import { classifyLabel, type SectionKind } from './sectionLabels';
import { getHeadingLevel, listTextLines, listTexts, type TextLine } from './textLines';

export interface PageLine extends TextLine {
  /** The position among the page's lines. */
  index: number;
  headingLevel: number | undefined;
  label: SectionKind | undefined;
}

export interface Page {
  lines: PageLine[];
  elements: Element[];
}

type RecipeSection = Exclude<SectionKind, 'other'>;

const MAX_SECTION_LINE_COUNT = 500;
const MAX_CANDIDATE_COUNT = 20;
const MAX_INGREDIENT_LENGTH = 250;
const MAX_YIELD_LABEL_LENGTH = 25;
const MIN_SENTENCE_LENGTH = 25;
const CONTAINER_PATTERNS = { ingredients: /ingredient/i, steps: /instruction|direction|method|preparation|steps/i };

export function listPageLines(root: ParentNode): PageLine[] {
  return listTextLines(root).map((line, index) => {
    const headingLevel = getHeadingLevel(line.block);
    return { ...line, index, headingLevel, label: classifyLabel(line.text, headingLevel !== undefined) };
  });
}

function isInside(node: ParentNode | null, container: ParentNode): boolean {
  return node !== null && (node === container || isInside(node.parent, container));
}

function isProse({ text }: PageLine): boolean {
  const isSentence = text.length >= MIN_SENTENCE_LENGTH && /[.!]$/.test(text) && !startsWithAmount(text);
  return isSentence || text.length > MAX_INGREDIENT_LENGTH;
}

function isLink({ text, block }: PageLine): boolean {
  const anchor = DomUtils.findOne(({ name }) => name === 'a', block);
  return anchor !== null && listTexts(anchor).join(' ') === text;
}

export function countLeadingAmounts(lines: PageLine[]): number {
  return lines.filter(({ text }) => startsWithAmount(text)).length;
}

function selectIngredients(lines: PageLine[]): PageLine[] {
  const entries = lines.filter(({ text }) => text.length > MAX_YIELD_LABEL_LENGTH || !findYieldText(text));
  const listItems = entries.filter(
    (line, index) => line.isListItem || (isGroupHeading(line.text) && entries[index + 1]?.isListItem),
  );
  const paragraphs = takeWhile(
    dropWhile(
      entries.filter((line) => !line.isListItem),
      isProse,
    ),
    (line) => !isProse(line),
  );
  const isList = listItems.length >= 2 && countLeadingAmounts(listItems) >= countLeadingAmounts(paragraphs);
  const candidates = isList ? listItems : paragraphs;
  const amountCount = candidates.filter(({ text }) => hasAmount(text)).length;
  return amountCount >= Math.max(2, candidates.length / 3) && !candidates.every(isLink) ? candidates : [];
}

function selectSteps(lines: PageLine[]): PageLine[] {
  const measureLength = (someLines: PageLine[]) => sumBy(someLines, ({ text }) => text.length);
  const listItems = lines.filter((line) => line.isListItem);
  const candidates = measureLength(listItems) >= measureLength(lines) / 3 ? listItems : lines;
  return candidates.some(({ text }) => text.length >= MIN_SENTENCE_LENGTH || text.endsWith('.')) ? candidates : [];
}

/** The lines that belong in the section. Empty when they do not look like one. */
export function selectContent(section: RecipeSection, lines: PageLine[]): PageLine[] {
  const contentLines = lines.filter(({ text, headingLevel, label }) => !headingLevel && !label && /\p{L}/u.test(text));
  return section === 'ingredients' ? selectIngredients(contentLines) : selectSteps(contentLines);
}

/** The section that starts after `anchor`, within the smallest container that holds any of it. */
export function readSectionAfter(section: RecipeSection, { lines }: Page, anchor: PageLine): PageLine[] {
  function continuesSection({ label, headingLevel = Infinity, index }: PageLine): boolean {
    if (label) return label === section;
    const startsIngredientGroup = section === 'ingredients' && startsWithAmount(lines[index + 1]?.text ?? '');
    return headingLevel > (anchor.headingLevel ?? 2) || startsIngredientGroup;
  }

  const nextLines = takeWhile(lines.slice(anchor.index + 1, anchor.index + MAX_SECTION_LINE_COUNT), continuesSection);
  for (let container: ParentNode | null = anchor.block; container; container = container.parent) {
    const scope = container;
    const linesInScope = takeWhile(nextLines, ({ block }) => isInside(block, scope));
    const content = selectContent(section, linesInScope);
    if (content.length > 0) return content;
  }
  return [];
}

/** The content under each heading that names the section. */
export function listLabelledSections(section: RecipeSection, page: Page): PageLine[][] {
  return page.lines
    .filter(({ label }) => label === section)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((labelLine) => readSectionAfter(section, page, labelLine))
    .filter((content) => content.length > 0);
}

function areSiblingsOfOneClass(first: Element, second: Element): boolean {
  return first.parent === second.parent && first.attribs.class === second.attribs.class;
}

/** The content of each element whose class or id names the section. Siblings of one class form one section. */
export function listNamedSections(section: RecipeSection, { lines, elements }: Page): PageLine[][] {
  const containers = elements
    .filter(({ attribs }) => CONTAINER_PATTERNS[section].test(`${attribs.class} ${attribs.id}`))
    .slice(0, MAX_SECTION_LINE_COUNT);
  return uniqWith(containers.slice(0, MAX_CANDIDATE_COUNT), areSiblingsOfOneClass)
    .map((container) => {
      const parts = containers.filter((other) => areSiblingsOfOneClass(container, other));
      const blocks = new Set(parts.flatMap(listTextLines).map(({ block }) => block));
      return lines.filter(({ block }) => blocks.has(block));
    })
    .filter((containerLines) => containerLines.every(({ label = section }) => label === section))
    .map((containerLines) => selectContent(section, containerLines))
    .filter((content) => content.length > 0);
}
