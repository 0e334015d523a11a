import { isTag, isText, type AnyNode, type Element, type ParentNode } from 'domhandler';
import { partition } from 'es-toolkit';

import { normalizeLine } from '../../../domain/input/text';
import { parseHtml } from './parseHtml';

/** A longer run of text is embedded data rather than prose. */
const MAX_LINE_LENGTH = 100_000;

const createTagSet = (names: string) => new Set(names.split(' '));
const SKIPPED_TAGS = createTagSet('script style noscript svg iframe button select textarea nav figcaption video title');
const BLOCK_TAGS = createTagSet(
  'address article aside blockquote body br dd details div dl dt fieldset figure footer form h1 h2 h3 h4 h5 h6 ' +
    'header hr legend li main ol p pre section summary table td th tr ul',
);
const ITEM_TAGS = createTagSet('li tr');
const LIST_TAGS = createTagSet('ol ul table');
const BARE_AMOUNT_PATTERN = /^\p{N}[\p{N}.,/ –-]{0,8}[\p{L}().]{0,10}$/u;

/** One line of text as a browser would lay it out. A list item or a table row is a single line. */
export interface TextLine {
  text: string;
  /** The block that holds the line. */
  block: ParentNode;
  isListItem: boolean;
}

/** 1 to 6, or undefined for a block that is not a heading. */
export function getHeadingLevel(block: ParentNode): number | undefined {
  return isTag(block) && /^h\d$/.test(block.name) ? Number(block.name[1]) : undefined;
}

function isSkipped({ name, attribs }: Element): boolean {
  return SKIPPED_TAGS.has(name) || /sr-only|screen-reader|visually-?hidden/.test(attribs.class ?? '');
}

/** Joins the blocks of a row (an amount, a name and perhaps a note) that a style sheet lays side by side. */
function joinCells(cells: TextLine[], row: Element): TextLine[] {
  const [amountCells, otherCells] = partition(cells, ({ text }) => BARE_AMOUNT_PATTERN.test(text));
  const hasOwnBlocks = new Set(cells.map(({ block }) => block)).size === cells.length;
  const [name = '', note = '('] = otherCells.map(({ text }) => text);
  const isRow = amountCells.length === 1 && /^\p{L}[^:]*$/u.test(name) && note.startsWith('(') && hasOwnBlocks;
  if (!isRow || cells.some(({ block, isListItem }) => isListItem || getHeadingLevel(block))) return cells;
  return [{ text: [...amountCells, ...otherCells].map(({ text }) => text).join(' '), block: row, isListItem: false }];
}

export function listTextLines(root: ParentNode): TextLine[] {
  const lines: TextLine[] = [];
  let pendingText = '';

  function endLine(block: ParentNode, isListItem: boolean): void {
    const text = pendingText.length <= MAX_LINE_LENGTH && pendingText.trim() && normalizeLine(pendingText);
    if (text) lines.push({ text, block, isListItem });
    pendingText = '';
  }

  function visitNode(node: AnyNode, block: ParentNode, isInListItem: boolean): void {
    if (isText(node)) pendingText += node.data;
    if (!isTag(node) || isSkipped(node)) return;
    const isItem = ITEM_TAGS.has(node.name);
    const isBlock = BLOCK_TAGS.has(node.name);
    if (isBlock && (!isInListItem || isItem || LIST_TAGS.has(node.name))) {
      endLine(block, isInListItem);
      const startIndex = lines.length;
      for (const child of node.children) visitNode(child, node, isItem);
      endLine(node, isItem);
      if ([2, 3].includes(lines.length - startIndex)) lines.push(...joinCells(lines.splice(startIndex), node));
      return;
    }
    // Style sheets often supply the only gap between an amount's element and a name's.
    if (isBlock || (node.prev && isTag(node.prev))) pendingText += ' ';
    for (const child of node.children) visitNode(child, block, isInListItem);
    if (isBlock) pendingText += ' ';
  }

  for (const child of root.children) visitNode(child, root, false);
  endLine(root, false);
  return lines;
}

export function listTexts(root: ParentNode): string[] {
  return listTextLines(root).map(({ text }) => text);
}

/** The lines of a structured-data string, which may hold tags and entities, sometimes encoded twice. */
export function splitMarkupText(markup: string): string[] {
  const decodeMarkup = (text: string) => (/[<&]/.test(text) ? listTexts(parseHtml(text)) : [normalizeLine(text)]);
  const hasBlockTags = /<(p|li|div)[\s>]/i.test(markup);
  const fragments = hasBlockTags ? [markup] : markup.split(/[\r\n]+/);
  return fragments.flatMap(decodeMarkup).flatMap(decodeMarkup).filter(Boolean);
}
