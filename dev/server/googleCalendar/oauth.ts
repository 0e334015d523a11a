import { createHash, randomUUID } from 'node:crypto';

import { Router, urlencoded } from 'express';

import type { GoogleCalendarConfig } from '../../../server/calendars/google/config';
import type { LocalAccount } from './accounts';

interface IssuedCode {
  account: LocalAccount;
  request: URLSearchParams;
  givesRefreshToken: boolean;
}

function issueToken(account: LocalAccount, kind: 'access' | 'refresh'): string {
  const token = `${kind}-${randomUUID()}`;
  account.tokens.add(token);
  return token;
}

/** Google's consent, token and revocation endpoints. */
export function createOAuthServer(
  client: GoogleCalendarConfig,
  findAccountByToken: (token: string) => LocalAccount | undefined,
) {
  const issuedCodes = new Map<string, IssuedCode>();

  /** Returns the address that the consent screen redirects to after the account's owner has agreed. */
  function grantConsent(request: URLSearchParams, account: LocalAccount, deniedScopes: string[]): string {
    if (request.get('client_id') !== client.clientId || request.get('redirect_uri') !== client.redirectUri) {
      throw new Error('client_id or redirect_uri is not registered');
    }
    const showsConsent = account.grantedScopes.size === 0 || Boolean(request.get('prompt')?.includes('consent'));
    for (const scope of request.get('scope')?.split(' ') ?? []) {
      if (!deniedScopes.includes(scope)) account.grantedScopes.add(scope);
    }
    const code = `4/${randomUUID()}`;
    issuedCodes.set(code, {
      account,
      request,
      givesRefreshToken: showsConsent && request.get('access_type') === 'offline',
    });
    return `${client.redirectUri}?${new URLSearchParams({ code, state: request.get('state') ?? '' })}`;
  }

  function redeemCode({ code = '', code_verifier: verifier = '', redirect_uri: redirectUri }: Record<string, string>) {
    const issued = issuedCodes.get(code);
    issuedCodes.delete(code);
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    return issued?.request.get('code_challenge') === challenge && redirectUri === client.redirectUri
      ? issued
      : undefined;
  }

  const router = Router().use(urlencoded());

  router.post('/token', ({ body }, response) => {
    if (body.client_id !== client.clientId || body.client_secret !== client.clientSecret) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    const issued = body.grant_type === 'authorization_code' ? redeemCode(body) : undefined;
    const account = issued?.account ?? findAccountByToken(body.refresh_token);
    if (!account) return response.status(400).json({ error: 'invalid_grant' });
    return response.json({
      access_token: issueToken(account, 'access'),
      refresh_token: issued?.givesRefreshToken ? issueToken(account, 'refresh') : undefined,
      expires_in: 3599,
      token_type: 'Bearer',
      scope: [...account.grantedScopes].join(' '),
    });
  });

  router.post('/revoke', ({ body, query }, response) => {
    const account = findAccountByToken(body?.token ?? query.token);
    account?.tokens.clear();
    account?.grantedScopes.clear();
    response.status(account ? 200 : 400).json(account ? {} : { error: 'invalid_token' });
  });

  return { router, grantConsent };
}
