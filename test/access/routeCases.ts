import { randomUUID } from 'node:crypto';

import { SAMPLE_SITE_URL } from '../../dev/samples/sampleSite';
import { createGoogleIdToken } from '../../dev/server/googleSignIn';
import { buildInsert, buildTask } from '../support/ops';
import {
  approveGoogleConsent,
  buildEventUpload,
  buildPurchase,
  buildSourceFields,
  FEED_URL,
  loadSampleImage,
} from '../support/populatedHousehold';
import { ADULT_ONLY, ADULTS, MEMBERS, OWN_HOUSEHOLD, OWNER_ONLY, PUBLIC, SIGNED_IN } from './expectations';
import { insertRow } from './opCases';

const WITHOUT_HOUSEHOLD = { ...SIGNED_IN, stranger: 409, child: 409, adult: 409, owner: 409 };
const PUBLIC_REDIRECT = { nobody: 302, stranger: 302, removed: 302, child: 302, adult: 302, owner: 302 };

const createEmail = () => `${randomUUID()}@example.com`;
const getHouseholdParams = ({ owner }) => ({ id: owner.householdId });

/**
 * By "METHOD pattern" and any remark: each caller's expected status, and a function that builds
 * the request's `id` (the pattern's parameter), `query` and `body`.
 */
export const ROUTE_CASES = {
  'GET /health': [PUBLIC],
  'GET /capabilities': [PUBLIC],
  'GET /privacy': [PUBLIC],
  'GET /delete-account': [PUBLIC],
  'POST /delete-account': [PUBLIC, ({ adult }) => ({ body: { address: adult.email } })],
  'GET /join/:code': [PUBLIC, () => ({ id: 'ABCD2345' })],

  'POST /auth/code': [PUBLIC, () => ({ body: { email: createEmail() } })],
  'POST /auth/verify': [
    PUBLIC,
    async ({ owner }, server) => {
      const email = createEmail();
      await owner.api.request('POST', '/auth/code', { body: { email } });
      return { body: { email, code: server.mailbox.getSignInCode(email) } };
    },
  ],
  'POST /auth/google': [
    PUBLIC,
    async () => ({ body: { id_token: await createGoogleIdToken({ email: 'nia@gmail.com' }) } }),
  ],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'DELETE /me': [{ ...SIGNED_IN, stranger: 409, owner: 409 }],

  'POST /households': [
    WITHOUT_HOUSEHOLD,
    () => ({ body: { name: 'Oak House', display_name: 'Nia', time_zone: 'UTC' } }),
  ],
  'DELETE /households/:id': [OWNER_ONLY, ({ owner }) => ({ id: owner.householdId, body: { name: 'Maple House' } })],
  'GET /households/:id/export': [ADULTS, getHouseholdParams],
  'PUT /households/:id/owner': [
    OWNER_ONLY,
    ({ adult }) => ({ id: adult.householdId, body: { member_id: adult.memberId } }),
  ],
  'PATCH /members/:id': [OWNER_ONLY, ({ child }) => ({ id: child.memberId, body: { role: 'adult' } })],
  'DELETE /members/:id': [
    OWNER_ONLY,
    ({ owner }) => insertRow(owner, buildInsert('members', { display_name: 'Finn' })),
  ],
  'DELETE /members/:id of the owner': [{ ...OWNER_ONLY, owner: 409 }, ({ owner }) => ({ id: owner.memberId })],
  'POST /invites': [{ ...ADULTS, ...OWN_HOUSEHOLD }, () => ({ body: { role: 'adult' } })],
  'POST /invites for a child without an account': [
    ADULTS,
    async ({ owner }) => {
      const { id } = await insertRow(owner, buildInsert('members', { display_name: 'Finn' }));
      return { body: { role: 'child', member_id: id } };
    },
  ],
  'DELETE /invites/:id': [ADULTS, ({ owner }) => owner.createInvite('adult')],
  'POST /invites/accept': [
    WITHOUT_HOUSEHOLD,
    async ({ stranger }) => ({ body: { code: (await stranger.createInvite('adult')).code, display_name: 'Nia' } }),
  ],

  'GET /sync': [{ ...MEMBERS, stranger: 409 }, ({ owner }) => ({ query: { household_id: owner.householdId } })],
  'POST /ops': [{ ...MEMBERS, stranger: 409 }, ({ owner }) => ({ body: { household_id: owner.householdId, ops: [] } })],
  'GET /tasks/:id/completions': [{ ...MEMBERS, stranger: 404 }, ({ owner }) => insertRow(owner, buildTask(owner))],

  'POST /recipes/import': [
    { ...ADULTS, ...OWN_HOUSEHOLD },
    () => ({ body: { url: `${SAMPLE_SITE_URL}/lentil-soup` } }),
  ],
  'POST /media': [{ ...ADULTS, ...OWN_HOUSEHOLD }, async () => ({ body: await loadSampleImage() })],
  'GET /media/:id': [
    { ...MEMBERS, stranger: 404 },
    async ({ owner }) => owner.api.request('POST', '/media', { body: await loadSampleImage() }),
  ],
  'POST /purchases': [{ ...OWNER_ONLY, ...OWN_HOUSEHOLD }, () => ({ body: buildPurchase() })],

  'PUT /calendar-sources/:id/events': [
    ADULT_ONLY,
    async ({ adult }) => {
      const { id } = await insertRow(adult, buildInsert('calendar_sources', buildSourceFields('Work', true)));
      return { id, body: buildEventUpload('Meeting') };
    },
  ],
  'POST /calendar-feeds': [{ ...ADULTS, ...OWN_HOUSEHOLD }, () => ({ body: { url: FEED_URL } })],
  'POST /google-calendar/consents': [{ ...ADULTS, ...OWN_HOUSEHOLD }],
  'GET /google-calendar/callback': [PUBLIC_REDIRECT],
  "POST /google-calendar/accounts with the adult's consent": [
    { ...ADULT_ONLY, stranger: 422, owner: 422 },
    async ({ adult }, server) => ({ body: await approveGoogleConsent(server, adult) }),
  ],
  // For anyone but its member, the id matches nothing and the request does nothing.
  'DELETE /google-calendar/accounts/:id': [
    { ...MEMBERS, ...OWN_HOUSEHOLD },
    async ({ owner }, server) => {
      await owner.api.request('POST', '/google-calendar/accounts', { body: await approveGoogleConsent(server, owner) });
      return (await owner.pull()).rows.google_accounts[0];
    },
  ],
};
