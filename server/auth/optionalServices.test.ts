import { expect } from 'vitest';

import { createGoogleIdToken } from '../../dev/server/googleSignIn';
import { ApiClient } from '../../lib/api/apiClient';
import { createServerTest } from '../../test/support/serverFixture';
import { startTestServer } from '../../test/support/testServer';

const test = createServerTest(() =>
  startTestServer({ environment: { SMS_URL: '', GOOGLE_SIGN_IN_CLIENT_IDS: '' } }),
).extend({
  api: ({ server }, provide) => provide(new ApiClient({ baseUrl: server.url, fetch })),
});

test('a server without SMS and Google settings reports neither', async ({ api }) => {
  expect(await api.request('GET', '/capabilities')).toMatchObject({ phone_sign_in: false, google_sign_in: false });
});

test('it refuses a phone number and says why', async ({ api }) => {
  await expect(api.request('POST', '/auth/code', { body: { phone: '+12015550123' } })).rejects.toThrow('sends no SMS');
});

test('it refuses every Google token and says why', async ({ api }) => {
  const body = { id_token: await createGoogleIdToken({ email: 'nia@gmail.com' }) };

  await expect(api.request('POST', '/auth/google', { body })).rejects.toThrow('has no Google sign-in');
});
