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
const TRANSITION_MS = 450;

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

export async function waitForStableScreen({ page }: Phone): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
  await page.waitForTimeout(TRANSITION_MS);
}
