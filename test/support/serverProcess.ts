import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import type { Mailbox } from '../../dev/server/mailbox';
import { PROJECT_DIRECTORY } from '../../dev/webBuild';
import packageJson from '../../package.json';

// The start script is `node <arguments> <entry file>`.
const NODE_ARGS = packageJson.scripts.start.split(' ').slice(1, -1);

export interface ServerProcess {
  url: string;
  mailbox: Mailbox;
  child: ChildProcess;
  /** Signals the process and waits for it to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServerProcessOptions {
  databaseUrl: string;
  mailbox: Mailbox;
  port?: number;
  entryPath?: string;
  environment?: Record<string, string>;
}

/** Runs the release server as `npm start` does, and resolves once it is listening. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const { databaseUrl, mailbox, entryPath = 'server/main.ts' } = options;
  const port = options.port ?? (await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...NODE_ARGS, entryPath], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'hello@example.com',
      PUBLIC_URL: url,
      SECRET_KEY: 'test-only-secret-key-0123456789abcdef',
      HOST: '127.0.0.1',
      PORT: String(port),
      ...options.environment,
    },
  });
  const exited = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output) => String(output).includes('listening') && resolve());
    void exited.then(([exitCode]) => reject(new Error(`${entryPath} exited with code ${exitCode} before listening`)));
  });

  return {
    url,
    mailbox,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
