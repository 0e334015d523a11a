import { z } from 'zod';

/** What a failed call to Google calls for. */
export type GoogleFailureKind =
  'temporary' | 'quota' | 'grant_invalid' | 'scope_missing' | 'duplicate' | 'gone' | 'refused';

/** Carries none of the SDK's error, which holds tokens and event titles. */
export class GoogleFailure extends Error {
  constructor(readonly kind: GoogleFailureKind) {
    super(`The request to Google failed: ${kind}`);
  }
}

// The token endpoint's `error` is a string; the Calendar API's is an object.
const reasonSchema = z.union([
  z.string(),
  z.object({ errors: z.array(z.object({ reason: z.string() })) }).transform(({ errors }) => errors[0]?.reason),
]);

const sdkErrorSchema = z.object({
  response: z.object({ status: z.number(), data: z.object({ error: reasonSchema }).optional().catch(undefined) }),
});

const KINDS_BY_REASON = new Map<string | undefined, GoogleFailureKind>([
  ['invalid_grant', 'grant_invalid'],
  ['insufficientPermissions', 'scope_missing'],
  ['quotaExceeded', 'quota'],
  ['rateLimitExceeded', 'temporary'],
  ['userRateLimitExceeded', 'temporary'],
  ['duplicate', 'duplicate'],
  ['deleted', 'gone'],
  ['notFound', 'gone'],
]);

/** A 401 is temporary: the next attempt refreshes the access token, and learns there if the grant is dead. */
function classifyError(error: unknown): GoogleFailureKind {
  const response = sdkErrorSchema.safeParse(error).data?.response;
  if (!response) return 'temporary';
  return KINDS_BY_REASON.get(response.data?.error) ?? ([400, 403].includes(response.status) ? 'refused' : 'temporary');
}

export async function callGoogle<Reply>(request: Promise<Reply>): Promise<Reply> {
  try {
    return await request;
  } catch (error) {
    throw new GoogleFailure(classifyError(error));
  }
}

export function isFailure(error: unknown, ...kinds: GoogleFailureKind[]): boolean {
  return error instanceof GoogleFailure && kinds.includes(error.kind);
}
