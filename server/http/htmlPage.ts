import { escape } from 'es-toolkit';

import type { Language } from '../../domain/languages';

interface HtmlForm {
  fields: { name: string; label: string; value?: string; autocomplete: string }[];
  submitLabel: string;
}

export interface HtmlPage {
  language?: Language;
  title: string;
  paragraphs: string[];
  sections?: { title: string; text: string }[];
  /** Shown in large type, for the reader to copy. */
  code?: string;
  error?: string;
  /** Posts to the page's own address. */
  form?: HtmlForm;
  action?: { label: string; url: string };
}

const STYLES = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #7c3aed;
    font: 16px/1.5 system-ui, sans-serif; color: #111827 }
  main { max-width: 30rem; margin: 16px; padding: 24px; border-radius: 20px; background: #fff; text-align: center }
  h1 { font-size: 24px; line-height: 1.25 }
  h2 { margin: 24px 0 -8px; font-size: 18px }
  section, form { text-align: left }
  code { display: block; font-size: 28px; font-weight: 700; letter-spacing: 4px; user-select: all }
  [role=alert] { color: #b91c1c; font-weight: 600 }
  label { display: block; margin-top: 12px; font-weight: 600 }
  input, button, a { display: block; box-sizing: border-box; width: 100%; padding: 13px; border-radius: 12px; font: inherit }
  input { margin-top: 4px; border: 1px solid #868e9c; font-weight: 400 }
  button, a { margin-top: 20px; border: 0; background: #7c3aed; color: #fff; font-weight: 700; text-decoration: none }`;

function renderForm({ fields, submitLabel }: HtmlForm): string {
  const inputs = fields.map(
    ({ name, label, value = '', autocomplete }) =>
      `<label>${escape(label)}<input required name="${escape(name)}" value="${escape(value)}" autocomplete="${escape(autocomplete)}"></label>`,
  );
  return `<form method="post">${inputs.join('')}<button>${escape(submitLabel)}</button></form>`;
}

/** Renders the small pages that people reach in a browser, outside the app. All values are escaped. */
export function renderHtmlPage(page: HtmlPage): string {
  const { language = 'en', title, paragraphs, sections = [], code, error, form, action } = page;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<style>${STYLES}</style>
<main>
<h1>${escape(title)}</h1>
${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('\n')}
${sections.map((section) => `<section><h2>${escape(section.title)}</h2><p>${escape(section.text)}</p></section>`).join('\n')}
${code ? `<code>${escape(code)}</code>` : ''}
${error ? `<p role="alert">${escape(error)}</p>` : ''}
${form ? renderForm(form) : ''}
${action ? `<a href="${escape(action.url)}">${escape(action.label)}</a>` : ''}
</main>
</html>`;
}
