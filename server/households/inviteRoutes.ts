import { randomInt, randomUUID } from 'node:crypto';

import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';

import { DomainError, parseInput } from '../../domain/errors';
import {
  acceptInvite,
  buildInviteLink,
  createInvite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  revokeInvite,
} from '../../domain/households/invites';
import {
  acceptInviteSchema,
  createInviteSchema,
  idParamsSchema,
  inviteCodeSchema,
} from '../../domain/households/schemas';
import type { Household } from '../../domain/households/types';
import { requireRow } from '../../domain/sync/rowStore';
import { authenticateMember, authenticateUser } from '../auth/authenticate';
import { hashWithSecret } from '../auth/hashWithSecret';
import type { ServerContext } from '../context';
import { getClientKey } from '../http/clientKey';
import { renderHtmlPage } from '../http/htmlPage';
import { createSharedRateLimiter, limitFailedAttempts } from '../http/rateLimit';
import { getRequestLanguage, getTranslator } from '../i18n';
import { changeHousehold, runSyncedTransaction } from '../sync/householdTransaction';
import { assertUserHasNoHousehold } from './membership';

const GUESSES_PER_USER = { name: 'invite_user', requestCount: 20, windowSeconds: secondsInHour };
const GUESSES_PER_CLIENT = { name: 'invite_client', requestCount: 300, windowSeconds: secondsInHour };

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

function createUnknownInviteError(): DomainError {
  return new DomainError(404, 'invite_unknown', 'No invite has this code');
}

function joinHousehold(context: ServerContext, userId: string, code: string, displayName: string): Promise<Household> {
  const newMember = { id: randomUUID(), user_id: userId, display_name: displayName };
  return runSyncedTransaction(context, async (transaction) => {
    await assertUserHasNoHousehold(transaction.database, userId);
    const { rows } = await transaction.database.query<{ id: string; household_id: string }>(
      'select id, household_id from invites where code = $1',
      [code],
    );
    const [invite] = rows;
    if (!invite) throw createUnknownInviteError();
    return transaction.changeHousehold(invite.household_id, (store, now) =>
      acceptInvite(store, invite.id, newMember, now),
    );
  });
}

export function createInviteRouter(context: ServerContext): Router {
  const userLimiter = createSharedRateLimiter(context.pool, GUESSES_PER_USER);
  const clientLimiter = createSharedRateLimiter(context.pool, GUESSES_PER_CLIENT);
  const router = Router();

  router.post('/invites', async (request, response) => {
    const { householdId, member } = await authenticateMember(context, request);
    const fields = { ...parseInput(createInviteSchema, request.body), id: randomUUID(), code: generateInviteCode() };
    const invite = await changeHousehold(context, householdId, (store, now) =>
      createInvite(store, requireRow(store, 'members', member.id), fields, now),
    );
    response.json({ ...invite, url: buildInviteLink(context.settings.PUBLIC_URL, invite.code) });
  });

  router.delete('/invites/:id', async (request, response) => {
    const { householdId, member } = await authenticateMember(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await changeHousehold(context, householdId, (store, now) =>
      revokeInvite(store, requireRow(store, 'members', member.id), id, now),
    );
    response.json({});
  });

  router.post('/invites/accept', async (request, response) => {
    const { userId } = await authenticateUser(context, request);
    const { code, display_name } = parseInput(acceptInviteSchema, request.body);
    const counters = [
      { limiter: userLimiter, key: hashWithSecret(context, userId) },
      { limiter: clientLimiter, key: getClientKey(context, request) },
    ];
    response.json(
      await limitFailedAttempts(counters, 'invite_unknown', () => joinHousehold(context, userId, code, display_name)),
    );
  });

  // Reads nothing from the database, so a link preview neither spends a code nor confirms that it exists.
  router.get('/join/:code', (request, response) => {
    const code = parseInput(inviteCodeSchema, request.params.code);
    if (code.length !== INVITE_CODE_LENGTH) throw createUnknownInviteError();
    const language = getRequestLanguage(request);
    const t = getTranslator(language);
    response.send(
      renderHtmlPage({
        language,
        title: t('members.joinPage.title'),
        paragraphs: [t('members.joinPage.instructions')],
        code,
        action: { label: t('members.joinPage.open'), url: `mudroom://join/${encodeURIComponent(code)}` },
      }),
    );
  });

  return router;
}
