import { once } from 'node:events';
import { createServer } from 'node:http';

import { createResourceFetcher } from '../../server/fetcher/resourceFetcher';

export function createSiteFetcher(host: string, port: number) {
  // An agent's `port` overrides each request's.
  return createResourceFetcher({ port, allowIPAddressList: [host], filter: (address) => address === host });
}

/** A web site on loopback, with the real fetcher built so that it can connect to that site and nothing else. */
export async function startLoopbackSite({ host = '127.0.0.1', port: requestedPort = 0 } = {}) {
  const handlersByPath = new Map();
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    const handler = handlersByPath.get(request.url);
    if (handler) handler(request, response);
    else response.writeHead(404).end();
  });
  await once(server.listen(requestedPort, host), 'listening');
  const { port } = server.address();

  const site = {
    port,
    url: `http://${host}:${port}`,
    requestedPaths,
    fetchResource: createSiteFetcher(host, port),

    /** Returns the URL of `path`. */
    addRoute(path, handler) {
      handlersByPath.set(path, handler);
      return site.url + path;
    },

    /** Returns the URL of `path`. */
    addFile(path, contentType, body) {
      return site.addRoute(path, (_request, response) => response.setHeader('Content-Type', contentType).end(body));
    },

    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
  return site;
}
