/** What one source on a page (JSON-LD, microdata or the visible text) says. A part that it lacks is empty. */
export interface PageRecipe {
  title: string;
  /** As written, such as "Serves 4-6". */
  yieldText: string;
  ingredients: string[];
  steps: string[];
  /** Possibly relative to the page. */
  imageUrl: string;
}
