import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { runExpoCommand } from '../../dev/webBuild';

async function exportModulePaths(platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'mudroom-bundle-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpoCommand(
    ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs],
    {
      EXPO_PUBLIC_API_URL: 'https://mudroom.example',
    },
  );
  const mapPath = (await readdir(outputDirectory, { recursive: true })).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(outputDirectory, mapPath), 'utf8')).sources;
}

test.each(['ios', 'android'])('the %s release bundle holds the real adapters and no stand-in', async (platform) => {
  const projectPaths = (await exportModulePaths(platform)).filter((source) => !source.includes('node_modules'));

  expect(projectPaths).toContainEqual(expect.stringContaining('lib/device/notifications.ts'));
  expect(projectPaths.filter((source) => /^\/?(dev|test|bench|scripts|server)\//.test(source))).toEqual([]);
  expect(projectPaths).toContain('/App.tsx');
});
