import { buildImports, grantPremium } from '../../support/recipes';
import { getTimeFromNow } from '../../support/time';
import { startNewRecipe } from '../support/recipeFlows';
import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner, adult } = await server.createFamily();
  await owner.applyOps(buildImports(5));
  const adultPhone = await openPhone({ user: adult });
  await startNewRecipe(adultPhone, 'Import from link');
  await capture(adultPhone, 'prompt-adult');

  const phone = await openPhone({ user: owner });
  await startNewRecipe(phone, 'Import from link');
  await capture(phone, 'prompt-owner');
  await phone.getButton('See Premium').click();
  await capture(phone, 'free');
  await grantPremium(server, owner, getTimeFromNow(-60));
  await phone.getButton('Restore purchase').click();
  await phone.getText(/no subscription to restore/).waitFor();
  await capture(phone, 'lapsed');
  await phone.getButton('Get Premium').click();
  await phone.getText(/^Active until/).waitFor();
  await capture(phone, 'premium');
}
