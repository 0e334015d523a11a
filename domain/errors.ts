import type { z } from 'zod';

/** The body of every API error. The app translates `code`; `message` is for API clients. */
export interface ErrorDetails {
  code: string;
  message: string;
}

/** A rule refused a request or an op. `status` is the HTTP status that reports it. */
export class DomainError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  toDetails(): ErrorDetails {
    return { code: this.code, message: this.message };
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof DomainError && error.code === code;
}

export function assertAllowed(isAllowed: boolean, message: string): asserts isAllowed {
  if (!isAllowed) throw new DomainError(403, 'not_allowed', message);
}

const MAX_MESSAGE_LENGTH = 300;

/** Parses `input`, or throws a 422 whose message names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
  throw new DomainError(422, 'invalid_input', message.slice(0, MAX_MESSAGE_LENGTH));
}
