import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const WEB_BUILD_DIRECTORY = path.join(__dirname, 'dist');
export const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Keeps the Expo CLI from contacting any other host. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** Returns the command's standard output. */
export async function runExpoCommand(args: string[], environment: Record<string, string> = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: undefined,
      ...EXPO_ENVIRONMENT,
      ...environment,
    },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Builds the dev entry for the browser tests and benchmarks. It calls the API on its own origin. */
export async function exportWebBuild(): Promise<void> {
  if (process.env.REUSE_WEB_BUILD) return;
  await runExpoCommand(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
}
