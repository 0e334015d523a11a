import type { ServerArea } from '../context';

export const recipeArea: ServerArea = {};
