import { once } from 'node:events';

import express from 'express';
import { expect, onTestFinished, test } from 'vitest';

import { createHttpSmsSender } from './httpSmsSender';

const MESSAGE = { to: '+12015550123', text: 'Bins are due' };

async function sendThroughGateway(handleRequest) {
  const gateway = express().use(express.json(), handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => gateway.close());
  await once(gateway, 'listening');
  const settings = { SMS_URL: `http://127.0.0.1:${gateway.address().port}/send`, SMS_TOKEN: 'gateway-token' };
  await createHttpSmsSender(settings).send(MESSAGE);
}

test('posts the message as JSON with the bearer token', async () => {
  const requests = [];
  await sendThroughGateway(({ method, path, body, headers }, response) => {
    requests.push({ method, path, body, authorization: headers.authorization });
    response.sendStatus(202);
  });

  expect(requests).toEqual([{ method: 'POST', path: '/send', body: MESSAGE, authorization: 'Bearer gateway-token' }]);
});

test("rejects with the gateway's error status", async () => {
  await expect(sendThroughGateway((_request, response) => response.sendStatus(402))).rejects.toThrow('status 402');
});

test('does not take a redirect to a page for success', async () => {
  const redirectToLogin = ({ path }, response) =>
    path === '/send' ? response.redirect('/login') : response.send('Hi');

  await expect(sendThroughGateway(redirectToLogin)).rejects.toThrow('fetch failed');
});
