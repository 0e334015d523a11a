import { randomInt, randomUUID } from 'node:crypto';

import { Router } from 'express';

import { DomainError, parseInput } from '../../domain/errors';
import {
  acceptInvite,
  buildInviteLink,
  createInvite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../../domain/households/invites';
import { acceptInviteSchema, createInviteSchema, inviteCodeSchema } from '../../domain/households/schemas';
import { requireRow } from '../../domain/sync/rowStore';
import { authenticateMember, authenticateUser } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { renderHtmlPage } from '../http/htmlPage';
import { changeHousehold, runSyncedTransaction } from '../sync/householdTransaction';
import { assertUserHasNoHousehold } from './membership';

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

function createUnknownInviteError(): DomainError {
  return new DomainError(404, 'invite_unknown', 'No invite has this code');
}

export function createInviteRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/invites', async (request, response) => {
    const { householdId, member } = await authenticateMember(context, request);
    const fields = { ...parseInput(createInviteSchema, request.body), id: randomUUID(), code: generateInviteCode() };
    const invite = await changeHousehold(context, householdId, (store, now) =>
      createInvite(store, requireRow(store, 'members', member.id), fields, now),
    );
    response.json({ ...invite, url: buildInviteLink(context.settings.PUBLIC_URL, invite.code) });
  });

  router.post('/invites/accept', async (request, response) => {
    const { userId } = await authenticateUser(context, request);
    const { code, display_name } = parseInput(acceptInviteSchema, request.body);
    const newMember = { id: randomUUID(), user_id: userId, display_name };
    const household = await runSyncedTransaction(context, async (transaction) => {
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
    response.json(household);
  });

  // Reads nothing from the database, so a link preview neither spends a code nor confirms that it exists.
  router.get('/join/:code', (request, response) => {
    const code = parseInput(inviteCodeSchema, request.params.code);
    if (code.length !== INVITE_CODE_LENGTH) throw createUnknownInviteError();
    response.send(
      renderHtmlPage({
        title: "You're invited to a household on Mudroom",
        paragraphs: ['Open the app to join, or sign in there and type this code:'],
        code,
        action: { label: 'Open Mudroom', url: `mudroom://join/${encodeURIComponent(code)}` },
      }),
    );
  });

  return router;
}
