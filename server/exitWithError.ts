import { isDatabaseUnavailable } from './database/errors';

/** Ends a command with a message for the operator, and no stack trace. */
export function exitWithError(error: Error): never {
  console.error(
    isDatabaseUnavailable(error) ? `Cannot reach the database at DATABASE_URL: ${error.message}` : error.message,
  );
  process.exit(1);
}
