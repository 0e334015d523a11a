export const MAX_INPUT_PIXELS = 25_000_000;
