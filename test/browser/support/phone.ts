import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { ApiUser } from '../../../dev/server/apiUser';
import type { LocalNotification } from '../../../lib/reminders/notifications';
import { TIME_ZONE } from '../../support/time';
import { startPhoneNetwork, type PhoneNetwork } from './phoneNetwork';

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this user. Without one, the phone is a fresh install. */
  user?: ApiUser;
  /** The link that opens the app. */
  path?: string;
  /** Initial values of the browser stand-ins' stored state, by name. */
  deviceState?: Record<string, unknown>;
  /** Installs Playwright's clock at this time. It keeps running, and `page.clock` can move it. */
  time?: string;
  /** The heights of the status bar and the home bar. */
  insets?: { top: number; bottom: number };
}

/** Playwright's fake `Date` constructs a plain Date even for a subclass, which would make `UTCDate` read local time. */
function restoreDateSubclassing() {
  globalThis.Date = new Proxy(Date, {
    construct(FakeDate, parameters, subclass) {
      return Object.setPrototypeOf(Reflect.construct(FakeDate, parameters), subclass.prototype);
    },
  });
}

/** One phone: a browser context with its own storage and its own network. */
export class Phone {
  /** Uncaught errors in the page. */
  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly network: PhoneNetwork,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async open(browser: Browser, apiUrl: string, options: PhoneOptions = {}): Promise<Phone> {
    const { user, path = '/', deviceState = {}, time, insets, ...contextOptions } = options;
    const network = await startPhoneNetwork(apiUrl);
    const localStorage = Object.entries(deviceState).map(([name, value]) => ({
      name: `dev/${name}`,
      value: JSON.stringify(value),
    }));
    if (user) {
      localStorage.push(
        { name: 'dev/token', value: user.token },
        { name: 'account', value: JSON.stringify(await user.readAccount()) },
      );
    }
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: TIME_ZONE,
      storageState: { cookies: [], origins: [{ origin: network.url, localStorage }] },
      ...contextOptions,
    });
    if (time) {
      await context.clock.install({ time });
      await context.addInitScript(restoreDateSubclassing);
    }
    const phone = new Phone(await context.newPage(), network);
    if (insets) {
      const devTools = await context.newCDPSession(phone.page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }
    await phone.page.goto(network.url + path);
    return phone;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Text on the front screen. Screens behind it stay in the DOM, under `aria-hidden`. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** A bottom tab or a segment. */
  async openTab(name: string) {
    await this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  async openMoreItem(name: string) {
    await this.openTab('More');
    await this.getButton(new RegExp(`^${name}`)).click();
  }

  async chooseOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async restartApp() {
    await this.page.goto(this.network.url);
  }

  readDeviceState<Value>(name: string): Promise<Value | null> {
    return this.page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? 'null'), `dev/${name}`);
  }

  async listNotifications(state: 'scheduled' | 'delivered') {
    return (await this.readDeviceState<LocalNotification[]>(`${state}Notifications`)) ?? [];
  }

  async close() {
    await this.page.context().close();
    this.network.close();
  }
}
