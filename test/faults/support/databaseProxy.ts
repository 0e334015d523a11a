import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';

import { noop } from 'es-toolkit';
import pg from 'pg';

/** A TCP proxy on loopback in front of one test database. New connections always work. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const connections = new Set();
  const events = new EventEmitter();

  const server = createServer({ noDelay: true }, (downstream) => {
    const upstream = connect(upstreamAddress);
    const connection = { downstream, upstream, isBlackHoled: false };
    connections.add(connection);
    for (const [source, target] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      source.on('data', (bytes) => connection.isBlackHoled || target.write(bytes));
      source.on('close', () => connection.isBlackHoled || target.end());
      source.on('error', noop);
    }
    downstream.on('data', (bytes) => events.emit('request', bytes));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);

  function resetConnections() {
    for (const { downstream, upstream } of connections) {
      if (downstream.readyState === 'open') downstream.resetAndDestroy();
      else downstream.destroy();
      upstream.destroy();
    }
    connections.clear();
  }

  return {
    url: url.href,
    resetConnections,

    /** Once a statement that holds `sql` has passed, discards all traffic on the open connections, closes included. */
    blackHoleConnectionsAfter(sql: string) {
      return new Promise<void>((resolve) => {
        events.on('request', (bytes) => {
          if (!bytes.includes(sql)) return;
          events.removeAllListeners();
          for (const connection of connections) connection.isBlackHoled = true;
          resolve();
        });
      });
    },

    async stop() {
      const closed = once(server.close(), 'close');
      resetConnections();
      await closed;
    },
  };
}
