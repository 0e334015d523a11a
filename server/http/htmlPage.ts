import { escape } from 'es-toolkit';

export interface HtmlPage {
  title: string;
  paragraphs: string[];
  /** Shown in large type, for the reader to copy. */
  code?: string;
  action?: { label: string; url: string };
}

const STYLES = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #7c3aed;
    font: 16px/1.5 system-ui, sans-serif; color: #111827 }
  main { max-width: 22rem; margin: 16px; padding: 24px; border-radius: 20px; background: #fff; text-align: center }
  h1 { font-size: 24px; line-height: 1.25 }
  code { display: block; font-size: 28px; font-weight: 700; letter-spacing: 4px; user-select: all }
  a { display: block; margin-top: 20px; padding: 13px; border-radius: 12px; background: #7c3aed; color: #fff;
    font-weight: 700; text-decoration: none }`;

/** Renders the small pages that people reach in a browser, outside the app. All values are escaped. */
export function renderHtmlPage({ title, paragraphs, code, action }: HtmlPage): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<style>${STYLES}</style>
<main>
<h1>${escape(title)}</h1>
${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('\n')}
${code ? `<code>${escape(code)}</code>` : ''}
${action ? `<a href="${escape(action.url)}">${escape(action.label)}</a>` : ''}
</main>
</html>`;
}
