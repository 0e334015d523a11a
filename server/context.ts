import type { Router } from 'express';
import type { CronItem, TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Capabilities } from '../domain/accounts/capabilities';
import type { GoogleIdTokenVerifier } from './auth/googleIdToken';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { GoogleCalendarConfig } from './calendars/google/config';
import type { ResourceFetcher } from './fetcher/resourceFetcher';
import type { JobPlanner } from './jobs/jobRequest';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { SmsSender } from './sms/smsSender';
import type { ChangeNotifier } from './sync/changeNotifier';
import type { TableColumns } from './sync/tableColumns';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  /** The only way to fetch a URL that a user supplied. */
  fetchPublicResource: ResourceFetcher;
  smsSender?: SmsSender;
  verifyGoogleIdToken?: GoogleIdTokenVerifier;
  verifyPurchase?: PurchaseVerifier;
  googleCalendar?: GoogleCalendarConfig;
  /** The current time as an ISO timestamp. */
  getNow(): string;
}

export interface DatabaseContext {
  pool: Pool;
  tableColumns: TableColumns;
  notifier: ChangeNotifier;
  jobPlanners: JobPlanner[];
}

/** What it takes to change a household's rows, in the server or in an admin command. */
export type ChangeContext = DatabaseContext & Pick<ServerDependencies, 'getNow'>;

/** What routes and jobs run with. */
export type ServerContext = DatabaseContext & ServerDependencies;

/** Everything that one feature adds to the server. */
export interface ServerArea {
  createRouter?(context: ServerContext): Router;
  /** Routes that parse their own JSON body, under their own size limit. */
  createUploadRouter?(context: ServerContext): Router;
  createJobHandlers?(context: ServerContext): TaskList;
  cronItems?: CronItem[];
  planJobs?: JobPlanner;
  /** The area's part of `GET /capabilities`. */
  getCapabilities?(context: ServerContext): Partial<Capabilities>;
}
