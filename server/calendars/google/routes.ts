import { millisecondsInMinute } from 'date-fns/constants';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { CONSENT_RETURN_URL } from '../../../domain/calendars/googleAccounts';
import { DomainError, parseInput } from '../../../domain/errors';
import { assertAdult } from '../../../domain/households/roles';
import { createLineSchema, idSchema } from '../../../domain/input/schemas';
import { addMs } from '../../../domain/time/timestamps';
import { authenticateMember } from '../../auth/authenticate';
import type { ServerContext } from '../../context';
import { disconnectGoogleAccounts } from '../disconnectGoogleAccounts';
import { decryptSecret, encryptSecret } from '../secrets';
import { GoogleClient } from './client';
import { CONSENT_CALLBACK_PATH } from './config';
import { connectGoogleAccount, createInvalidConsentError } from './connectAccount';

const CONSENT_LIFETIME_MS = 15 * millisecondsInMinute;

const consentRequestSchema = z.object({
  can_write: z.boolean().default(false),
  email: createLineSchema(254).optional(),
});
const consentReplySchema = z.object({ code: z.string().max(2048), state: z.string().max(2048) });

/** Travels through Google, encrypted, as the OAuth `state`. */
interface ConsentState {
  memberId: string;
  codeVerifier: string;
  expiresAt: string;
}

export function createGoogleRouter(context: ServerContext): Router {
  const { settings, googleCalendar } = context;
  const router = Router();

  async function prepareConsentStep(request: Request) {
    const caller = await authenticateMember(context, request);
    assertAdult(caller.member, 'manage calendars');
    if (!googleCalendar)
      throw new DomainError(404, 'google_calendar_disabled', 'GOOGLE_CLIENT_ID is not set on this server');
    return { caller, client: await GoogleClient.create(googleCalendar) };
  }

  router.post('/google-calendar/consents', async (request, response) => {
    const { caller, client } = await prepareConsentStep(request);
    const { can_write: canWrite, email } = parseInput(consentRequestSchema, request.body ?? {});
    const expiresAt = addMs(context.getNow(), CONSENT_LIFETIME_MS);
    const url = await client.buildConsentUrl({ canWrite, email }, (codeVerifier) => {
      const state: ConsentState = { memberId: caller.member.id, codeVerifier, expiresAt };
      return encryptSecret(settings, 'google-consent', JSON.stringify(state));
    });
    response.json({ url });
  });

  // Connects nothing. The code goes to the app on the device where consent was given, and only the member who
  // began the flow can redeem it, so a consent link that is sent to someone else gains its sender nothing.
  router.get(CONSENT_CALLBACK_PATH, (request, response) => {
    const reply = consentReplySchema.safeParse(request.query).data;
    response.redirect(`${CONSENT_RETURN_URL}?${new URLSearchParams(reply)}`);
  });

  router.post('/google-calendar/accounts', async (request, response) => {
    const { caller, client } = await prepareConsentStep(request);
    const { code, state } = parseInput(consentReplySchema, request.body);
    const stateJson = await decryptSecret(settings, 'google-consent', state);
    if (!stateJson) throw createInvalidConsentError();
    const { memberId, codeVerifier, expiresAt } = JSON.parse(stateJson) as ConsentState;
    if (memberId !== caller.member.id || expiresAt <= context.getNow()) throw createInvalidConsentError();
    response.json(await connectGoogleAccount(context, client, caller, { code, codeVerifier }));
  });

  router.delete('/google-calendar/accounts/:id', async (request, response) => {
    const { member } = await authenticateMember(context, request);
    await disconnectGoogleAccounts(context, [member.id], parseInput(idSchema, request.params.id));
    response.json({});
  });

  return router;
}
