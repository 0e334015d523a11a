import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { isDatabaseUnavailable } from '../server/database/errors';
import { DEMO_LOGINS, seedDemoHousehold } from './demo/seed';
import { SAMPLE_SITE_URL } from './samples/sampleSite';
import { createDevDatabaseIfMissing, getDevDatabaseUrl } from './server/database';
import { startDevServer } from './server/devServer';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from './webBuild';

async function main(): Promise<void> {
  // With --lan ADDRESS, a phone on the same network can reach this machine at ADDRESS.
  const { lan: lanAddress } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  const apiPort = Number(process.env.PORT) || (await getPort({ port: 3000, host: '127.0.0.1' }));
  const appPort = await getPort({ port: 8081, host: '127.0.0.1' });
  const apiUrl = `http://${lanAddress ?? '127.0.0.1'}:${apiPort}`;
  const webAppUrl = `http://localhost:${appPort}`;

  await createDevDatabaseIfMissing();
  let isSeeded = false;
  const server = await startDevServer({
    databaseUrl: getDevDatabaseUrl(),
    port: apiPort,
    webAppUrl,
    environment: lanAddress ? { HOST: '0.0.0.0' } : {},
    onMail: ({ to, text }) => isSeeded && console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
  });
  await seedDemoHousehold(server);
  isSeeded = true;

  console.log(`
  App   ${webAppUrl}
  API   ${apiUrl}

  Sign in with any email address. The code appears here and at the top of the page.
  Demo household: ${DEMO_LOGINS.owner} (owner), ${DEMO_LOGINS.adult} (adult), ${DEMO_LOGINS.child} (child).
  A recipe link that imports with no internet: ${SAMPLE_SITE_URL}/lentil-soup
  Use a private window for a second person. Ctrl-C stops everything.
`);

  const expoArgs = ['start', 'dev', '--web', '--port', String(appPort), lanAddress ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArgs], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  await server.stop();
  process.exit(expo.exitCode ?? 0);
}

main().catch((error: Error) => {
  console.error(
    isDatabaseUnavailable(error) ? 'Cannot reach PostgreSQL. Start it, or set DATABASE_URL to its address.' : error,
  );
  process.exit(1);
});
