import { pickLanguage } from '../../../domain/languages';
import { getTranslator } from '../../../server/i18n';
import { createDemoFamily, type TourContext } from '../support/tour';

/** The most crowded screens, in the two languages whose words are longer than English ones. */
export async function runTour({ server, openPhone, capture }: TourContext) {
  const { owner } = await createDemoFamily(server);
  for (const locale of ['de-DE', 'fr-FR']) {
    const language = pickLanguage([locale]);
    const t = getTranslator(language);
    const phone = await openPhone({ user: owner, locale });
    await capture(phone, `${language}-home`);
    await phone.openTab(t('tasks.title'));
    await capture(phone, `${language}-tasks`);
    await phone
      .getButton(/^Pack the lunches/)
      .first()
      .click();
    await capture(phone, `${language}-task-editor`);
    await phone.getButton(t('common.close')).click();
    await phone.openTab(t('calendar.title'));
    await phone.openTab(t('calendar.views.week'));
    await capture(phone, `${language}-week`);
    await phone.openTab(t('shopping.title'));
    await capture(phone, `${language}-shopping`);
    await phone.openTab(t('more.title'));
    await phone.getButton(t('maintenance.title')).click();
    await capture(phone, `${language}-maintenance`);
    await phone.getButton(t('common.back')).click();
    const setting = language === 'de' ? 'language' : 'appearance';
    await phone.getButton(new RegExp(`^${t(`more.${setting}.title`)}`)).click();
    await capture(phone, `${language}-${setting}`);
  }
}
