import { once } from 'node:events';
import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { WEB_BUILD_DIRECTORY } from '../../../dev/webBuild';

/** `offline` fails requests at once. `hanging` accepts them and never answers. */
export type NetworkMode = 'online' | 'offline' | 'hanging';

export type PhoneNetwork = Awaited<ReturnType<typeof startPhoneNetwork>>;

/**
 * One phone's origin. The app's own files always load, as an installed app's do. API requests are
 * forwarded to `apiUrl` or fail, according to the mode.
 */
export async function startPhoneNetwork(apiUrl: string) {
  let mode: NetworkMode = 'online';
  const openResponses = new Set<ServerResponse>();

  function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    if (mode === 'offline') response.destroy();
    if (mode !== 'online') return;
    const upstream = sendRequest(
      apiUrl + request.url,
      { method: request.method, headers: request.headers },
      (reply) => {
        if (mode === 'online') reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
      },
    );
    upstream.on('error', () => response.destroy());
    openResponses.add(response);
    response.on('close', () => {
      openResponses.delete(response);
      if (!response.writableFinished) upstream.destroy();
    });
    request.pipe(upstream);
  }

  const httpServer = express()
    .use(express.static(WEB_BUILD_DIRECTORY))
    .use((request, response) => {
      const isAppLink = request.headers['sec-fetch-mode'] === 'navigate';
      if (isAppLink) response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY });
      else forwardRequest(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    setMode(newMode: NetworkMode) {
      mode = newMode;
      if (mode === 'offline') for (const response of openResponses) response.destroy();
    },
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
