import { openRow } from '../support/accountFlows';
import type { TourContext } from '../support/tour';

export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner, adult } = await server.createFamily();
  const adultPhone = await openPhone({ user: adult });
  await adultPhone.openMoreItem('Privacy');
  await openRow(adultPhone, 'Delete account');
  await capture(adultPhone, 'delete-account');

  const phone = await openPhone({ user: owner });
  await phone.openMoreItem('Privacy');
  await capture(phone, 'overview');
  await openRow(phone, 'What Mudroom stores');
  await capture(phone, 'notice');
  await phone.getButton('Back').click();
  await openRow(phone, 'Export household data');
  await phone.getButton('Create export').click();
  await phone.getButton('Save or share').waitFor();
  await capture(phone, 'export');
  await phone.getButton('Close').click();

  await openRow(phone, 'Delete account');
  await capture(phone, 'delete-account-owner');
  await phone.getButton('Delete household').click();
  await phone.getField('Household name').fill('Maple House');
  await capture(phone, 'delete-household');
  await phone.getButton('Delete for everyone').click();
  await phone.getText('Set up your household').waitFor();
  await capture(phone, 'no-household');
  await phone.getButton('Delete account').click();
  await capture(phone, 'delete-account-no-household');

  for (const path of ['privacy', 'delete-account']) {
    await phone.page.goto(`${server.url}/${path}`);
    await capture(phone, `web-${path}`);
  }
}
