import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { LANGUAGES } from '../domain/languages';
import { applyLocale } from './format/applyLocale';
import { Observable } from './observable';
import { reportError } from './reportError';
import type { Services } from './services';
import { parseStoredJson } from './storage';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const APPEARANCE_CHOICES = ['system', 'light', 'dark'] as const;

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({ language: z.enum(LANGUAGE_CHOICES), appearance: z.enum(APPEARANCE_CHOICES) });

export type Preferences = z.infer<typeof preferencesSchema>;

/** The language and appearance chosen on this phone. They belong to no account, so they outlast sign-out. */
export class PreferenceStore {
  readonly state = new Observable<Preferences>({ language: 'system', appearance: 'system' });
  private readonly mutex = new Mutex();

  constructor(private readonly services: Pick<Services, 'storage' | 'getDeviceLocale' | 'setAppearance'>) {}

  /** Reads the stored choices and the phone's locale, and applies them. Unreadable storage keeps the current choices. */
  refresh(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedText = await this.services.storage.getItem(STORAGE_KEY).catch(reportError);
      await this.apply(parseStoredJson(preferencesSchema, storedText ?? null) ?? this.state.getValue());
    });
  }

  /** Rejects, and changes nothing, if `changes` cannot be stored. */
  save(changes: Partial<Preferences>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const preferences = { ...this.state.getValue(), ...changes };
      await this.services.storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
      await this.apply(preferences);
    });
  }

  private async apply(preferences: Preferences): Promise<void> {
    await applyLocale(preferences.language, this.services.getDeviceLocale());
    if (preferences.appearance !== this.state.getValue().appearance)
      this.services.setAppearance(preferences.appearance);
    this.state.setValue(preferences);
  }
}

/** The screens and the background task share one store. */
export const getPreferenceStore = memoize((services: Services) => new PreferenceStore(services));
