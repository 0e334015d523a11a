/** Joins a language's sections, and gathers their `errors` so that any error code is found at `errors.<code>`. */
export function buildTranslation<Sections extends Record<string, object> & { common: { errors: object } }>(
  sections: Sections,
) {
  const sectionErrors = Object.values(sections).map((section) => ('errors' in section ? section.errors : {}));
  const errors: Sections['common']['errors'] = Object.assign({}, ...sectionErrors);
  return { ...sections, errors };
}
