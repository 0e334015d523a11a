export const MAX_TITLE_LENGTH = 200;
export const MAX_SERVINGS = 999;
/** Of ingredients, and of steps. */
export const MAX_LINE_COUNT = 200;
