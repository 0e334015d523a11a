// Saves every screen of the tours in test/browser/tours to screenshots/, with contact sheets.
// Usage: npm run screenshots -- [tour ...] [--theme light] [--width 390] [--text-scale 2] [--locale de-DE]
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';
import { chunk } from 'es-toolkit';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '../dev/chromium';
import { exportWebBuild, PROJECT_DIRECTORY } from '../dev/webBuild';
import { listLayoutProblems } from '../test/browser/support/layoutAudit';
import { Phone } from '../test/browser/support/phone';
import { DEVICES, listTours, waitForStableScreen, type Tour } from '../test/browser/support/tour';
import { startTestServer, type TestServer } from '../test/support/testServer';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const CONTACT_SHEET_WIDTH = 2000;

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  textScale: number;
  locale?: string;
}

function findDevice(width: number) {
  const device = Object.values(DEVICES).find(({ viewport }) => viewport.width === width);
  if (!device) throw new Error(`--width must be one of ${Object.keys(DEVICES).join(', ')}`);
  return device;
}

/** Changes the system's language and returns to the app, which then applies it. */
function setSystemLocale({ page }: Phone, locale: string): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, 'language', { value, configurable: true });
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, locale);
}

async function saveContactSheets(imagePaths: string[], imageWidth: number, pathPrefix: string): Promise<void> {
  for (const [index, paths] of chunk(imagePaths, Math.floor(CONTACT_SHEET_WIDTH / imageWidth)).entries()) {
    const sheet =
      paths.length > 1
        ? sharp(paths, { join: { across: paths.length, shim: 8, background: '#808080' } })
        : sharp(paths[0]);
    const sheetPath = `${pathPrefix}-${index + 1}.png`;
    await sheet.toFile(sheetPath);
    console.log(sheetPath);
  }
}

async function captureTour(
  browser: Browser,
  server: TestServer,
  tour: Tour,
  { colorScheme, width, textScale, locale }: Variant,
): Promise<void> {
  const variantName = [colorScheme, width, textScale !== 1 && `text-${textScale}x`, locale].filter(Boolean).join('-');
  const phones: Phone[] = [];
  const imagePaths: string[] = [];
  try {
    await tour.runTour({
      server,
      async openPhone(options) {
        const phone = await Phone.open(browser, server.url, {
          ...options,
          ...findDevice(width),
          colorScheme,
          reducedMotion: 'reduce',
          deviceState: { ...options?.deviceState, fontScale: textScale },
        });
        phones.push(phone);
        return phone;
      },
      async capture(phone, name) {
        const imagePath = path.join(OUTPUT_DIRECTORY, variantName, `${tour.name}-${name}.png`);
        const tourLocale = await phone.page.evaluate(() => navigator.language);
        if (locale) await setSystemLocale(phone, locale);
        await waitForStableScreen(phone);
        await phone.page.screenshot({ path: imagePath });
        imagePaths.push(imagePath);
        for (const problem of await listLayoutProblems(phone.page)) console.warn(`${imagePath}: ${problem}`);
        // The tour finds its controls by their names in its own language.
        if (locale) await setSystemLocale(phone, tourLocale);
      },
    });
  } finally {
    for (const phone of phones) await phone.close();
  }
  await saveContactSheets(imagePaths, width, path.join(OUTPUT_DIRECTORY, `${tour.name}-${variantName}`));
}

async function main(): Promise<void> {
  const { values, positionals: tourNames } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
      width: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
      'text-scale': { type: 'string', default: '1' },
      locale: { type: 'string' },
    },
  });
  const tours = listTours().filter((tour) => tourNames.length === 0 || tourNames.includes(tour.name));
  const textScale = Number(values['text-scale']);
  if (!(textScale > 0)) throw new Error('--text-scale must be a positive number');
  const variants = values.theme.flatMap((theme) =>
    values.width.map((width): Variant => ({
      colorScheme: theme === 'dark' ? 'dark' : 'light',
      width: Number(width),
      textScale,
      locale: values.locale,
    })),
  );

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await exportWebBuild();
  const server = await startTestServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const tour of tours) {
      await Promise.all(variants.map((variant) => captureTour(browser, server, tour, variant)));
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();
