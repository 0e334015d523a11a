import { DomHandler, type Document, type Element } from 'domhandler';
import { Parser } from 'htmlparser2';

import { DomainError } from '../../../domain/errors';

const MAX_NESTING_DEPTH = 1000;
const MAX_NODE_COUNT = 30_000;

export function isJsonLdScript({ name, attribs }: Pick<Element, 'name' | 'attribs'>): boolean {
  return name === 'script' && /ld\+json/i.test(attribs.type ?? '');
}

/**
 * Builds a tree of the first `MAX_NODE_COUNT` nodes and of every JSON-LD script. That bounds time and memory, and
 * what comes later on a page so long is its readers' comments.
 */
export function parseHtml(html: string): Document {
  const tree = new DomHandler();
  let nodeCount = 0;
  let depth = 0;
  let isInJsonLd = false;
  const isKeepingNodes = () => nodeCount <= MAX_NODE_COUNT || isInJsonLd;

  new Parser({
    onopentag(name, attribs) {
      nodeCount += 1;
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) {
        throw new DomainError(422, 'document_too_complex', `Elements nest more than ${MAX_NESTING_DEPTH} deep`);
      }
      isInJsonLd = isJsonLdScript({ name, attribs });
      if (isKeepingNodes()) tree.onopentag(name, attribs);
    },
    ontext(text) {
      nodeCount += 1;
      if (isKeepingNodes()) tree.ontext(text);
    },
    onclosetag() {
      depth -= 1;
      if (isKeepingNodes()) tree.onclosetag();
      isInJsonLd = false;
    },
  }).end(html);
  return tree.root;
}
