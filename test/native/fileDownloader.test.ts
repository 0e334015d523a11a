import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { downloadFile } from '../../lib/device/fileDownloader';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = {
  url: 'https://mudroom.example/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'mudroom.json',
  mimeType: 'application/json',
};

const getCachedFile = () => new File(Paths.cache, REQUEST.fileName);

/** Replaces the native download with one that writes part of a file, and then fails if `error` is given. */
function mockDownload(error) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('{');
    if (error) throw error;
  });
}

test('downloads with the headers and shares the cached file', async () => {
  const download = mockDownload();
  await (await downloadFile(REQUEST)).share();

  expect(download).toHaveBeenCalledWith(REQUEST.url, expect.any(File), { headers: REQUEST.headers, idempotent: true });
  expect(shareAsync).toHaveBeenCalledWith(getCachedFile().uri, { mimeType: 'application/json' });
});

test('delete removes the cached file', async () => {
  mockDownload();
  const file = await downloadFile(REQUEST);
  expect(getCachedFile().exists).toBe(true);
  file.delete();

  expect(getCachedFile().exists).toBe(false);
});

test('a failed download leaves no partial file', async () => {
  mockDownload(new Error('UnableToDownload'));

  await expect(downloadFile(REQUEST)).rejects.toThrow('UnableToDownload');
  expect(getCachedFile().exists).toBe(false);
});
