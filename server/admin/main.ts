import { z } from 'zod';

import { emailSchema } from '../../domain/accounts/schemas';
import { parseInput } from '../../domain/errors';
import type { ChangeContext } from '../context';
import { openDatabaseContext } from '../database/databaseContext';
import { exitWithError } from '../exitWithError';
import { getTranslator } from '../i18n';
import { createLogger } from '../logger';
import { createSmtpMailer } from '../mail/smtpMailer';
import { parseEnvironment, settingsSchema } from '../settings';
import { markRestore } from './markRestore';
import { setHouseholdPlan } from './setHouseholdPlan';

const USAGE = `Usage: npm run admin -- COMMAND

  set-plan HOUSEHOLD PLAN [EXPIRY]  HOUSEHOLD is its id, or a member's email address or phone number.
                                    PLAN is free or premium. Premium ends at 00:00 UTC on EXPIRY (YYYY-MM-DD).
  send-test-mail ADDRESS            Sends one message through SMTP_URL.
  mark-restore                      Run after restoring a dump, before starting the servers.`;

async function runWithDatabase<Result>(run: (context: ChangeContext) => Promise<Result>): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const context = await openDatabaseContext(DATABASE_URL, createLogger('error'));
  try {
    return await run({ ...context, getNow: () => new Date().toISOString() });
  } finally {
    await context.notifier.stop();
    await context.pool.end();
  }
}

async function sendTestMail(address: string | undefined): Promise<void> {
  const { ADDRESS } = parseInput(z.object({ ADDRESS: emailSchema }), { ADDRESS: address ?? '' });
  const settings = parseEnvironment(settingsSchema.pick({ SMTP_URL: true, MAIL_FROM: true }), process.env);
  const t = getTranslator('en');
  const message = { to: ADDRESS, subject: t('onboarding.testMail.subject'), text: t('onboarding.testMail.text') };
  await createSmtpMailer(settings)
    .send(message)
    .catch((error: Error) => {
      throw new Error(`Sending through SMTP_URL failed: ${error.message}`);
    });
}

/** Returns the line to print. */
async function runCommand([command, ...args]: string[]): Promise<string> {
  if (command === 'set-plan' && args.length <= 3) {
    const { id, plan, plan_expires_at } = await runWithDatabase((context) => setHouseholdPlan(context, args));
    return `Household ${id} is on the ${plan} plan${plan_expires_at ? ` until ${plan_expires_at}` : ''}.`;
  }
  if (command === 'send-test-mail' && args.length <= 1) {
    await sendTestMail(args[0]);
    return 'The mail server accepted the message.';
  }
  if (command === 'mark-restore' && args.length === 0) {
    const householdCount = await runWithDatabase(markRestore);
    return `Households marked: ${householdCount}. Phones will reload, invites are revoked and calendar sharing is off.`;
  }
  if (command === undefined || command === '--help') return USAGE;
  throw new Error(USAGE);
}

runCommand(process.argv.slice(2)).then(console.log, exitWithError);
