import type { Request } from 'express';
import { createInstance, type TFunction } from 'i18next';

import { pickLanguage, type Language } from '../domain/languages';
import { i18nOptions } from '../locales/options';

const i18n = createInstance(i18nOptions);
void i18n.init();

/** For text that people read outside the app: mail, SMS and web pages. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

export function getRequestLanguage(request: Request): Language {
  return pickLanguage(request.acceptsLanguages());
}
