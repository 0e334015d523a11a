import type { Element } from 'domhandler';
import { attempt, isPlainObject, trimEnd } from 'es-toolkit';
import { DomUtils } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';

import { isJsonLdScript } from './parseHtml';
import { splitMarkupText } from './textLines';
import type { PageRecipe } from './types';

type JsonNode = Record<string, unknown>;

const MAX_DEPTH = 12;
const LIST_KEYS = ['itemListElement', 'item', 'text', 'description', 'name'];

/** Null for a block that `jsonrepair` cannot make valid. */
function parseBlock(source: string): unknown {
  const [, value] = attempt((): unknown => JSON.parse(source));
  if (value !== null) return value;
  const json = source.replace(/<!--|-->|<!\[CDATA\[|\]\]>|[^\P{Cc}\n]/gu, ' ').trim();
  return attempt((): unknown => JSON.parse(jsonrepair(trimEnd(json, ';'))))[1];
}

function listNodes(value: unknown, depth = 0): JsonNode[] {
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return [];
  const descendants = Object.values(value).flatMap((child) => listNodes(child, depth + 1));
  return isPlainObject(value) ? [value, ...descendants] : descendants;
}

function isRecipeNode(node: JsonNode): boolean {
  return [node['@type']].flat().some((type) => typeof type === 'string' && /(^|[/:])recipe$/i.test(type));
}

/** Flattens strings, lists, HowToSections and HowToSteps to the first of `keys` that each object fills. */
function listStrings(value: unknown, keys: string[], nodesById: Map<unknown, JsonNode>, depth = 0): string[] {
  if (typeof value === 'string' || typeof value === 'number') return String(value).trim() ? [String(value)] : [];
  if (depth > MAX_DEPTH) return [];
  if (Array.isArray(value)) return value.flatMap((item) => listStrings(item, keys, nodesById, depth + 1));
  if (!isPlainObject(value)) return [];
  for (const key of keys) {
    const strings = listStrings(value[key] ?? nodesById.get(value['@id'])?.[key], keys, nodesById, depth + 1);
    if (strings.length > 0) return strings;
  }
  return [];
}

function toLine(markup = ''): string {
  return splitMarkupText(markup).join(' ');
}

/** A lone string holds the whole list, one entry a line. Otherwise each string is one entry. */
function toList(strings: string[]): string[] {
  return strings.length === 1 ? strings.flatMap(splitMarkupText) : strings.map(toLine).filter(Boolean);
}

function readRecipeNode(node: JsonNode, nodesById: Map<unknown, JsonNode>): PageRecipe {
  const readStrings = (value: unknown, ...keys: string[]) => listStrings(value, [...keys, '@value'], nodesById);
  const ingredients = readStrings(node.recipeIngredient, ...LIST_KEYS);
  return {
    title: toLine(readStrings([node.name, node.headline])[0]),
    yieldText: toLine(readStrings(node.recipeYield ?? node.yield, 'value', 'minValue')[0]),
    ingredients: toList(ingredients.length > 0 ? ingredients : readStrings(node.ingredients, ...LIST_KEYS)),
    steps: toList(readStrings(node.recipeInstructions ?? node.step, ...LIST_KEYS)),
    imageUrl: readStrings([node.image, node.thumbnailUrl], 'url', 'contentUrl')[0] ?? '',
  };
}

export function readJsonLdRecipes(elements: Element[]): PageRecipe[] {
  const nodes = elements
    .filter(isJsonLdScript)
    .flatMap((script) => listNodes(parseBlock(DomUtils.textContent(script))));
  // An object that holds only `@id` is a reference to the node with that id.
  const definitions = nodes.filter((node) => '@id' in node && Object.keys(node).length > 1);
  const nodesById = new Map(definitions.map((node) => [node['@id'], node]));
  return nodes.filter(isRecipeNode).map((node) => readRecipeNode(node, nodesById));
}
