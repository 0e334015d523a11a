import type { ServerArea } from '../context';
import { createRecipeRouter } from './routes';

export const recipeArea: ServerArea = { createRouter: createRecipeRouter };
