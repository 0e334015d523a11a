import { Router, urlencoded, type Request, type Response } from 'express';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { PRIVACY_NOTICE_SECTIONS } from '../../domain/accounts/privacyNotice';
import { formatSignInAddress, parseSignInAddress, signInCodeSchema } from '../../domain/accounts/schemas';
import { DomainError, parseInput } from '../../domain/errors';
import { findUserId } from '../auth/accounts';
import { consumeSignInCode, sendSignInCode } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import { renderHtmlPage, type HtmlPage } from '../http/htmlPage';
import { getRequestLanguage, getTranslator } from '../i18n';
import { deleteAccount } from './deleteAccount';

const deletionFormSchema = z.object({ address: z.string(), code: z.string().optional() });

type DeletionForm = z.infer<typeof deletionFormSchema>;

function buildNoticePage(t: TFunction): HtmlPage {
  return {
    title: t('privacy.notice.title'),
    paragraphs: [t('privacy.promise.text')],
    sections: PRIVACY_NOTICE_SECTIONS.map((section) => ({
      title: t(`privacy.notice.${section}.title`),
      text: t(`privacy.notice.${section}.text`),
    })),
    action: { label: t('privacy.deletionPage.title'), url: 'delete-account' },
  };
}

/** The first step asks for the address. Once `code` is defined, the page asks for that too. */
function buildDeletionPage(t: TFunction, { address, code }: DeletionForm): HtmlPage {
  const title = t('privacy.deletionPage.title');
  const fields = [
    { name: 'address', label: t('privacy.deletionPage.address'), value: address, autocomplete: 'username' },
  ];
  if (code === undefined) {
    const form = { fields, submitLabel: t('onboarding.code.send') };
    return { title, paragraphs: [t('privacy.deletionPage.instructions')], form };
  }
  fields.push({ name: 'code', label: t('onboarding.code.label'), value: code, autocomplete: 'one-time-code' });
  return {
    title,
    paragraphs: [t('onboarding.code.sent', { address }), t('privacy.deletionPage.warning')],
    form: { fields, submitLabel: t('privacy.deleteAccount.submit') },
  };
}

async function submitDeletionForm(
  context: ServerContext,
  request: Request,
  form: DeletionForm,
  t: TFunction,
): Promise<HtmlPage> {
  const address = parseSignInAddress(form.address);
  const addressText = formatSignInAddress(address);
  if (form.code === undefined) {
    await sendSignInCode(context, request, address);
    return buildDeletionPage(t, { address: addressText, code: '' });
  }
  await consumeSignInCode(context, request, address, parseInput(signInCodeSchema, form.code));
  const userId = await findUserId(context.pool, address);
  if (userId) await deleteAccount(context, userId);
  return {
    title: t('privacy.deletionPage.doneTitle'),
    paragraphs: [t('privacy.deletionPage.done', { address: addressText }), t('privacy.deleteAccount.billing')],
  };
}

function sendPage(request: Request, response: Response, page: HtmlPage): void {
  response.send(renderHtmlPage({ ...page, language: getRequestLanguage(request) }));
}

/** The two pages that app stores ask for: the privacy notice, and account deletion without the app. */
export function createPrivacyPageRouter(context: ServerContext): Router {
  const router = Router();
  const getRequestTranslator = (request: Request) => getTranslator(getRequestLanguage(request));

  router.get('/privacy', (request, response) => {
    sendPage(request, response, buildNoticePage(getRequestTranslator(request)));
  });

  router.get('/delete-account', (request, response) => {
    sendPage(request, response, buildDeletionPage(getRequestTranslator(request), { address: '' }));
  });

  router.post('/delete-account', urlencoded(), async (request, response) => {
    const t = getRequestTranslator(request);
    const form = parseInput(deletionFormSchema, request.body);
    try {
      sendPage(request, response, await submitDeletionForm(context, request, form, t));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const message = t(`errors.${error.code}`, { defaultValue: t('errors.unknown') });
      sendPage(request, response.status(error.status), { ...buildDeletionPage(t, form), error: message });
    }
  });

  return router;
}
