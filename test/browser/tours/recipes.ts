import { SAMPLE_SITE_URL } from '../../../dev/samples/sampleSite';
import { buildDelete } from '../../support/ops';
import { buildRecipe } from '../../support/recipes';
import { importLink, openRecipe, SOUP_URL } from '../support/recipeFlows';
import { createDemoFamily, type TourContext } from '../support/tour';

const LONG_TITLE = 'Great-aunt Wilhelmina’s Schwarzwälderkirschtortenschnitten for birthdays and other long weekends';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const phone = await openPhone({ user: (await createDemoFamily(server)).owner });
  await phone.openTab('Recipes');
  await capture(phone, 'list');
  await phone.getField('Search recipes').fill('octopus');
  await capture(phone, 'no-matches');
  await openRecipe(phone, 'Berry porridge');
  await capture(phone, 'detail');
  await phone.page.getByRole('checkbox', { name: /^Step 1/ }).click();
  await phone.getText(/^The screen stays on/).scrollIntoViewIfNeeded();
  await capture(phone, 'steps');
  await phone.getButton('Edit recipe').click();
  await capture(phone, 'editor');

  await phone.restartApp();
  await phone.openTab('Recipes');
  await phone.getButton('New recipe').click();
  await capture(phone, 'new');
  await phone.getButton(/^Import from link/).click();
  await phone.getField('Recipe link').fill(SOUP_URL);
  await capture(phone, 'link');
  await phone.getButton('Import').click();
  await phone.getField('Title').waitFor();
  phone.network.setMode('offline');
  await phone.getButton('Save').click();
  await phone.getText(/^Can't reach the server/).waitFor();
  await capture(phone, 'preview-offline');

  const { owner, child } = await server.createFamily();
  const emptyPhone = await openPhone({ user: owner });
  await emptyPhone.openTab('Recipes');
  await capture(emptyPhone, 'empty');
  await importLink(emptyPhone, `${SAMPLE_SITE_URL}/about`);
  await emptyPhone.getField('Title').waitFor();
  await capture(emptyPhone, 'unreadable');

  const longRecipe = buildRecipe({
    title: LONG_TITLE,
    source_url: 'https://www.the-very-patient-home-baker-of-the-black-forest.example/cake',
    ingredients: [
      {
        heading: 'For the filling',
        text: '700 g sour cherries from a jar, drained, with their juice kept for the syrup',
      },
    ],
  });
  await owner.applyOps([longRecipe, buildRecipe()]);
  const childPhone = await openPhone({ user: child });
  await childPhone.openTab('Recipes');
  await capture(childPhone, 'list-child');
  await childPhone.getButton(LONG_TITLE).click();
  await capture(childPhone, 'detail-long');
  await owner.applyOps([buildDelete('recipes', longRecipe.payload.id)]);
  await childPhone.getText('This recipe was deleted').waitFor();
  await capture(childPhone, 'deleted');
}
