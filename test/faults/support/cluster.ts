import { range } from 'es-toolkit';

import { ApiUser } from '../../../dev/server/apiUser';
import { createTemporaryDatabase } from '../../../dev/server/database';
import { startMailbox } from '../../../dev/server/mailbox';
import { startServerProcess } from '../../support/serverProcess';
import { startDatabaseProxy } from './databaseProxy';

/** Release server processes that share a database of their own, which they reach through `proxy`. */
export async function startCluster(serverCount: number, processOptions = {}) {
  const [database, mailbox] = await Promise.all([createTemporaryDatabase(), startMailbox()]);
  const proxy = await startDatabaseProxy(database.url);
  const options = { databaseUrl: proxy.url, mailbox, ...processOptions };
  const servers = await Promise.all(range(serverCount).map(() => startServerProcess(options)));

  return {
    database,
    proxy,
    servers,

    async createOwner() {
      return (await ApiUser.signIn(servers[0])).createHousehold('Maple House', 'Olive', 'UTC');
    },

    async killAndRestart(index: number) {
      await servers[index].stop('SIGKILL');
      servers[index] = await startServerProcess({ ...options, port: Number(new URL(servers[index].url).port) });
    },

    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([proxy.stop(), mailbox.close()]);
      await database.drop();
    },
  };
}
