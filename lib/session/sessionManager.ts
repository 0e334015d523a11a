import { Mutex } from 'async-mutex';
import { isEqual, memoize } from 'es-toolkit';

import { accountSchema, type Account, type SignInResponse } from '../../domain/accounts/schemas';
import type { DomainError } from '../../domain/errors';
import { ApiClient } from '../api/apiClient';
import { getLanguage } from '../format/language';
import { Observable } from '../observable';
import { reportError } from '../reportError';
import type { Services } from '../services';
import { getHouseholdKeyPrefix, getUserKeyPrefix, listKeys, parseStoredJson, removeKeys } from '../storage';
import { getQueueKeyPrefix } from '../sync/opQueue';
import { HouseholdSession } from './householdSession';

export interface SignedInState {
  status: 'signedIn';
  account: Account;
  api: ApiClient;
  household: HouseholdSession | null;
  /** True after the user left, was removed, or the household was deleted. */
  hasLostHousehold: boolean;
}

export type SessionState = { status: 'loading' | 'storageError' | 'signedOut' } | SignedInState;

const ACCOUNT_KEY = 'account';

/** Who is signed in on this phone, and which household is open. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  /** For the requests that need no token. */
  readonly publicApi: ApiClient;
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {
    this.publicApi = new ApiClient({ baseUrl: services.apiUrl, fetch: services.fetch, getLanguage });
  }

  /** Opens the stored session without touching the network. Does nothing once that has succeeded. */
  restore(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { storage, tokenStore } = this.services;
      if (!['loading', 'storageError'].includes(this.state.getValue().status)) return;
      try {
        const account = parseStoredJson(accountSchema, await storage.getItem(ACCOUNT_KEY));
        // The iOS keychain outlives an uninstall, so a token with no stored account is a leftover.
        if (!account) await tokenStore.clear();
        const token = account && (await tokenStore.read());
        if (account && token) return await this.openAccount(account, this.createAuthorizedApi(token));
        // The app was killed while it was signing out.
        if (account) await this.forgetAccount(account);
        this.state.setValue({ status: 'signedOut' });
      } catch (error) {
        reportError(error);
        this.state.setValue({ status: 'storageError' });
      }
    });
  }

  signIn({ token, account }: SignInResponse): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Drops the queue of a household that the user left while signed out.
      await this.eraseUserData(account.user_id, account.membership?.household_id);
      await this.services.storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      await this.services.tokenStore.write(token);
      await this.openAccount(account, this.createAuthorizedApi(token));
    });
  }

  /** Asks the server which household the user is in. One that they have left is erased from the phone. */
  async refreshAccount(): Promise<void> {
    const api = this.getSignedInState()?.api;
    if (!api) return;
    const account = await api.request<Account>('GET', '/me', { replySchema: accountSchema });
    await this.mutex.runExclusive(async () => {
      const current = this.getSignedInState();
      if (current?.api !== api || isEqual(account, current.account)) return;
      const isSameMembership = isEqual(account.membership, current.account.membership);
      if (!isSameMembership) {
        // Erased before the new account is stored, so that a kill in between repeats the erasure.
        await current.household?.close();
        await this.eraseUserData(account.user_id);
      }
      await this.services.storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      if (isSameMembership) this.state.setValue({ ...current, account });
      else await this.openAccount(account, api, { hasLostHousehold: account.membership === null });
    });
  }

  /** Works offline. Unsent edits stay stored, and go out when the same user signs in again. */
  async signOut(): Promise<void> {
    const api = this.getSignedInState()?.api;
    if (!api) return;
    await this.closeAccount(api);
    api.request('POST', '/auth/sign-out').catch(reportError);
  }

  /** Deletes the account on the server, and then all of its data on this phone, unsent edits included. */
  async deleteAccount(): Promise<void> {
    const current = this.getSignedInState();
    if (!current) return;
    await current.api.request('DELETE', '/me');
    await this.closeAccount(current.api);
    await this.eraseUserData(current.account.user_id);
  }

  getSignedInState(): SignedInState | undefined {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state : undefined;
  }

  private createAuthorizedApi(token: string): ApiClient {
    const handleError = ({ code }: DomainError) => {
      if (code === 'unauthenticated') this.closeAccount(api).catch(reportError);
      if (code === 'no_household' || code === 'household_mismatch') this.refreshAccount().catch(reportError);
    };
    const api = new ApiClient({
      baseUrl: this.services.apiUrl,
      fetch: this.services.fetch,
      token,
      getLanguage,
      onError: handleError,
    });
    return api;
  }

  private async openAccount(account: Account, api: ApiClient, { hasLostHousehold = false } = {}): Promise<void> {
    const household =
      account.membership &&
      (await HouseholdSession.open({
        services: this.services,
        api,
        userId: account.user_id,
        householdId: account.membership.household_id,
        memberId: account.membership.member_id,
        onMemberChange: () => void this.refreshAccount().catch(reportError),
      }));
    this.state.setValue({ status: 'signedIn', account, api, household, hasLostHousehold });
  }

  private closeAccount(api: ApiClient): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const current = this.getSignedInState();
      // A late 401 for an earlier session must not end this one.
      if (current?.api !== api) return;
      await this.services.tokenStore.clear();
      this.state.setValue({ status: 'signedOut' });
      await current.household?.close();
      await this.forgetAccount(current.account);
    });
  }

  private async forgetAccount({ user_id, membership }: Account): Promise<void> {
    await this.eraseUserData(user_id, membership?.household_id);
    await this.services.storage.removeItem(ACCOUNT_KEY);
  }

  /** Erases all that is stored for the user, except the unsent edits to the household `keptQueueHouseholdId`. */
  private async eraseUserData(userId: string, keptQueueHouseholdId?: string): Promise<void> {
    const { storage } = this.services;
    const keys = await listKeys(storage, getUserKeyPrefix(userId));
    const keptPrefix = keptQueueHouseholdId && getQueueKeyPrefix(getHouseholdKeyPrefix(userId, keptQueueHouseholdId));
    await removeKeys(storage, keptPrefix ? keys.filter((key) => !key.startsWith(keptPrefix)) : keys);
  }
}

/** The screens and the background task share one manager, so that the queue has a single writer. */
export const getSessionManager = memoize((services: Services) => new SessionManager(services));
