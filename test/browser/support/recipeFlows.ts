import { SAMPLE_SITE_URL } from '../../../dev/samples/sampleSite';
import type { Phone } from './phone';

export const SOUP_URL = `${SAMPLE_SITE_URL}/lentil-soup`;

export async function startNewRecipe(phone: Phone, method: 'Manual' | 'Import from link') {
  await phone.openTab('Recipes');
  await phone.getButton('New recipe').click();
  await phone.getButton(new RegExp(`^${method}`)).click();
}

export async function importLink(phone: Phone, link = SOUP_URL) {
  await startNewRecipe(phone, 'Import from link');
  await phone.getField('Recipe link').fill(link);
  await phone.getButton('Import').click();
}

export async function openRecipe(phone: Phone, title: string) {
  await phone.openTab('Recipes');
  await phone.getField('Search recipes').fill(title);
  await phone.getButton(title).click();
}
