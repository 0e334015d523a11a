// First, because it compiles only the schemas that are built after it.
import 'zod/compile';

import { createGoogleIdTokenVerifier } from './auth/googleIdToken';
import { createGoogleCalendarConfig } from './calendars/google/config';
import { exitWithError } from './exitWithError';
import { createResourceFetcher } from './fetcher/resourceFetcher';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { loadSettings } from './settings';
import { createHttpSmsSender } from './sms/httpSmsSender';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const settings = loadSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    logger,
    mailer: createSmtpMailer(settings),
    smsSender: createHttpSmsSender(settings),
    verifyGoogleIdToken: createGoogleIdTokenVerifier(settings),
    googleCalendar: createGoogleCalendarConfig(settings),
    fetchPublicResource: createResourceFetcher(),
    getNow: () => new Date().toISOString(),
  });
  logger.info({ host: settings.HOST, port: server.port }, 'Mudroom server is listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

// The prestart script only loads this module. That fills tsx's cache, so the server itself never holds the compiler.
if (require.main === module) main().catch(exitWithError);
