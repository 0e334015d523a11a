import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Database and mail errors quote row values and addresses, so only the type, code and frames are kept. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: 'code' in error ? error.code : undefined, frames };
}

export function createLogger(level: LevelWithSilent = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
