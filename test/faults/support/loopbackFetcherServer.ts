// The server's entry, with a fetcher that can connect to the loopback site at SITE_PORT and nothing else.
import { createLogger } from '../../../server/logger';
import { createSmtpMailer } from '../../../server/mail/smtpMailer';
import { loadSettings } from '../../../server/settings';
import { startServer } from '../../../server/startServer';
import { createSiteFetcher } from '../../support/loopbackSite';

const settings = loadSettings(process.env);
void startServer({
  settings,
  logger: createLogger('error'),
  mailer: createSmtpMailer(settings),
  fetchPublicResource: createSiteFetcher('127.0.0.1', Number(process.env.SITE_PORT)),
  getNow: () => new Date().toISOString(),
}).then(() => console.log('listening'));
