import type { SoftDeletableRow, SyncedRow } from '../sync/row';

export interface Ingredient {
  text: string;
  aisle: string;
  /** The name of the group that starts at this line, such as "For the sauce". */
  heading?: string;
}

export interface Recipe extends SoftDeletableRow {
  title: string;
  source_url: string | null;
  servings: number | null;
  ingredients: Ingredient[];
  steps: string[];
  imported: boolean;
  /** An id from `POST /media`. */
  image_id: string | null;
}

export interface ImportQuota extends SyncedRow {
  /** YYYY-MM in the household's time zone. */
  month: string;
  count: number;
}

/** The reply to `POST /recipes/import`. */
export interface RecipePreview extends Pick<Recipe, 'title' | 'servings' | 'ingredients' | 'steps'> {
  source_url: string;
  /** A shrunk JPEG in base64, for the client to show and then upload. */
  image: string | null;
}
