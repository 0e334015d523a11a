import { expect, onTestFinished, test } from 'vitest';

import { createLogger } from '../../server/logger';
import { buildTask } from '../support/ops';
import { createPopulatedFamily, FEED_URL, startServerWithFeed } from '../support/populatedHousehold';

test('even at debug level, logs hold no titles, addresses, codes, tokens or feed links', async () => {
  let logText = '';
  const server = await startServerWithFeed({ logger: createLogger('debug', { write: (line) => (logText += line) }) });
  onTestFinished(() => server.stop());
  const { owner, adult, pendingInvite } = await createPopulatedFamily(server);
  const signInCode = server.mailbox.getSignInCode(owner.email);
  await fetch(pendingInvite.url);
  // PostgreSQL's error for this quotes the whole failing row.
  await server.context.pool.query("alter table tasks add check (title <> 'Call the clinic')");
  await expect(owner.sendOps([buildTask(owner, { title: 'Call the clinic' })])).rejects.toMatchObject({ status: 500 });

  expect(logText).toContain('"route":"/join/:code"');
  expect(logText).toContain('Request failed');
  const secrets = [
    ...['clinic', 'bins out', 'dentist', 'Maple', owner.email, adult.email, FEED_URL],
    ...[`(?<!"pid":)\\b${signInCode}\\b`, pendingInvite.code, owner.token],
    ...server.devServer.google.getAccount(adult.email).tokens,
  ];
  expect(logText).not.toMatch(new RegExp(secrets.join('|')));
});
