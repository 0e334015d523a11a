import getPort from 'get-port';

import { ApiUser } from '../../dev/server/apiUser';
import { createTemporaryDatabase } from '../../dev/server/database';
import { startDevServer, type DevServerOptions } from '../../dev/server/devServer';
import { createResourceFetcher } from '../../server/fetcher/resourceFetcher';
import { createLogger } from '../../server/logger';
import { TestClock } from './testClock';
import { TIME_ZONE } from './time';

/** The real server on a database of its own. Set TEST_LOG=1 to see its errors. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const database = await createTemporaryDatabase();
  const clock = new TestClock();
  const serverOptions = {
    databaseUrl: database.url,
    port: await getPort({ host: '127.0.0.1' }),
    ...options,
    dependencies: {
      getNow: clock.getNow,
      logger: createLogger(process.env.TEST_LOG ? 'error' : 'silent'),
      // Connects to nothing. A test that fetches hands in the fetcher of its own loopback site.
      fetchPublicResource: createResourceFetcher({ filter: () => false }),
      ...options.dependencies,
    },
  };
  let devServer = await startDevServer(serverOptions);

  const testServer = {
    url: devServer.url,
    database,
    clock,
    get context() {
      return devServer.context;
    },
    get mailbox() {
      return devServer.mailbox;
    },
    get devServer() {
      return devServer;
    },

    signIn: (email?: string): Promise<ApiUser> => ApiUser.signIn(devServer, email),

    /** "Maple House": Olive the owner, Adam the adult and Cleo the child. */
    async createFamily() {
      const [owner, adult, child] = await Promise.all([testServer.signIn(), testServer.signIn(), testServer.signIn()]);
      await owner.createHousehold('Maple House', 'Olive', TIME_ZONE);
      await adult.joinHousehold(owner, 'adult', 'Adam');
      await child.joinHousehold(owner, 'child', 'Cleo');
      return { owner, adult, child, timeZone: TIME_ZONE };
    },

    async restart(whileStopped?: () => Promise<void>) {
      await devServer.stop();
      await whileStopped?.();
      devServer = await startDevServer(serverOptions);
    },

    async stop() {
      await devServer.stop();
      await database.drop();
    },
  };
  return testServer;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
