import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { DemoFamily } from '../../../dev/demo/family';
import { seedDemoContent } from '../../../dev/demo/seed';
import type { TestServer } from '../../support/testServer';
import type { Phone, PhoneOptions } from './phone';

export interface TourContext {
  server: TestServer;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Marks a screen or sheet: the screenshot command saves it, and the accessibility test audits it. */
  capture(phone: Phone, name: string): Promise<void>;
}

/** A walk through every screen, sheet and state of one area. Each file in `tours/` exports one. */
export interface Tour {
  name: string;
  runTour(context: TourContext): Promise<void>;
}

const TOURS_DIRECTORY = path.join(__dirname, '..', 'tours');
const QUIET_PERIOD_MS = 200;

/** A small phone, a phone with a notch and a home bar, and a tablet. */
export const DEVICES = {
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  820: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export function listTours(): Tour[] {
  const loadModule = createRequire(__filename);
  return readdirSync(TOURS_DIRECTORY).map((fileName) => ({
    name: path.parse(fileName).name,
    runTour: loadModule(path.join(TOURS_DIRECTORY, fileName)).runTour,
  }));
}

export async function createDemoFamily(server: TestServer): Promise<DemoFamily> {
  const family = await server.createFamily();
  await seedDemoContent(family);
  return family;
}

/** Waits until the DOM stops changing. Open the phone with reduced motion, since a CSS animation changes no node. */
export async function waitForStableScreen({ page }: Phone): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
  await page.evaluate(async (quietPeriodMs) => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), quietPeriodMs));
    }
  }, QUIET_PERIOD_MS);
}
