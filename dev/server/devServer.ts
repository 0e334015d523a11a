import cors from 'cors';
import express from 'express';

import { createGoogleIdTokenVerifier } from '../../server/auth/googleIdToken';
import type { ServerDependencies } from '../../server/context';
import { createResourceFetcher } from '../../server/fetcher/resourceFetcher';
import { createLogger } from '../../server/logger';
import type { MailMessage } from '../../server/mail/mailer';
import { createSmtpMailer } from '../../server/mail/smtpMailer';
import { loadSettings, type Environment } from '../../server/settings';
import { createHttpSmsSender } from '../../server/sms/httpSmsSender';
import { startServer, type RunningServer } from '../../server/startServer';
import { addSchoolFeed } from '../demo/schoolFeed';
import { readDevProof } from '../devProof';
import { addSampleSite } from '../samples/sampleSite';
import {
  createLocalGoogleCalendar,
  DEV_GOOGLE_CALENDAR_SETTINGS,
  type LocalGoogleCalendar,
} from './googleCalendar/localGoogleCalendar';
import { createGoogleSignInRouter, DEV_GOOGLE_KEYS_PATH, DEV_GOOGLE_SIGN_IN_CLIENT_ID } from './googleSignIn';
import { startMailbox, type Mailbox } from './mailbox';
import { createSmsGatewayRouter, DEV_SMS_PATH } from './smsGateway';

export interface DevServerOptions {
  databaseUrl: string;
  port: number;
  /** Where the app runs in a browser. Invite links lead there. */
  webAppUrl?: string;
  /** Overrides settings. */
  environment?: Environment;
  /** Overrides the stand-ins, the logger or the clock. */
  dependencies?: Partial<ServerDependencies>;
  onMail?(message: MailMessage): void;
}

export interface DevServer extends RunningServer {
  url: string;
  mailbox: Mailbox;
  google: LocalGoogleCalendar;
}

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server, with stand-ins for the services around it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, webAppUrl } = options;
  const url = `http://127.0.0.1:${port}`;
  const mailbox = await startMailbox(options.onMail);
  const settings = loadSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Mudroom <hello@mudroom.test>',
    PUBLIC_URL: url,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    PORT: String(port),
    SMS_URL: url + DEV_SMS_PATH,
    GOOGLE_SIGN_IN_CLIENT_IDS: DEV_GOOGLE_SIGN_IN_CLIENT_ID,
    ...DEV_GOOGLE_CALENDAR_SETTINGS,
    ...options.environment,
  });
  const google = createLocalGoogleCalendar(settings, url);
  const dependencies: ServerDependencies = {
    settings,
    logger: createLogger('error'),
    mailer: createSmtpMailer(settings),
    smsSender: createHttpSmsSender(settings),
    verifyGoogleIdToken: createGoogleIdTokenVerifier(settings, url + DEV_GOOGLE_KEYS_PATH),
    verifyPurchase: async (proof) => readDevProof(proof),
    getNow: () => new Date().toISOString(),
    ...options.dependencies,
    googleCalendar: google?.config,
    fetchPublicResource: addSchoolFeed(
      addSampleSite(options.dependencies?.fetchPublicResource ?? createResourceFetcher()),
    ),
  };

  const server = await startServer(dependencies, (app) => {
    const devApp = express();
    devApp.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 3600 }));
    devApp.get('/dev/mailbox', (request, response) => response.json(mailbox.listMessages(String(request.query.to))));
    devApp.use(createSmsGatewayRouter(mailbox), createGoogleSignInRouter());
    if (google) devApp.use(google.router);
    if (webAppUrl) devApp.get('/join/:code', (request, response) => response.redirect(webAppUrl + request.path));
    return devApp.use(app);
  });

  return {
    ...server,
    url,
    mailbox,
    google,
    async stop() {
      await server.stop();
      await mailbox.close();
    },
  };
}
