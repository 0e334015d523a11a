import { trim, trimEnd, uniq } from 'es-toolkit';
import isFQDN from 'validator/lib/isFQDN';
import { z } from 'zod';

import { normalizeIdentifier } from '../input/text';

const MAX_URL_LENGTH = 2048;
const MAX_PASTED_TEXT_LENGTH = 10_000;
const SENTENCE_PUNCTUATION = [...".,;:!?'’*…。"];

/** Drops the punctuation of the sentence around a link, but keeps a bracket that the link itself opened. */
function trimPunctuation(word: string): string {
  const link = trim(word, SENTENCE_PUNCTUATION).replace(/^[([]+/, '');
  return /[([]/.test(link) ? link : trimEnd(link, [...SENTENCE_PUNCTUATION, ')', ']']);
}

/** The distinct links in pasted text. A bare domain counts only when no link has a scheme. */
function listWebLinks(text: string): string[] {
  const line = normalizeIdentifier(text);
  // With no sentence around it, a link's last character is its own.
  if (/^https?:\/\/\S+$/i.test(line) && URL.canParse(line)) return [new URL(line).href];
  const words = line.split(/[ <>"“”‘«»]/);
  const explicitLinks = words.flatMap((word) => /https?:\/\/.*/i.exec(word)?.[0] ?? []).map(trimPunctuation);
  const bareLinks = words.map(trimPunctuation).filter((word) => isFQDN(word.split(/[/?#]|:\d/, 1)[0] ?? ''));
  const bareLinksWithPath = bareLinks.filter((word) => word.includes('/'));
  const links = [explicitLinks, bareLinksWithPath, bareLinks].find((candidates) => candidates.length > 0) ?? [];
  const urls = links.map((link) => (links === explicitLinks ? link : `https://${link}`));
  return uniq(urls.filter((url) => URL.canParse(url)).map((url) => new URL(url).href));
}

/** Text that holds exactly one web link, which becomes an absolute http(s) URL. */
export const webLinkSchema = z
  .string()
  .max(MAX_PASTED_TEXT_LENGTH)
  .transform((text, context) => {
    const [url = '', ...otherUrls] = listWebLinks(text);
    const addIssue = (code: string, message: string) => context.addIssue({ code: 'custom', message, params: { code } });
    if (!url) addIssue('fetch_invalid_url', 'must hold an http:// or https:// link');
    if (otherUrls.length > 0) addIssue('several_links', `must hold one link, not ${otherUrls.length + 1}`);
    return url;
  })
  .pipe(z.string().max(MAX_URL_LENGTH));

/** The page that an app link such as `mudroom://import?url=...` asks to import. */
export function findRecipeUrlInLink(appLink: string): string | null {
  const query = /\/import\/?\?([^#]*)/i.exec(appLink)?.[1];
  return new URLSearchParams(query).get('url') || null;
}

export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
