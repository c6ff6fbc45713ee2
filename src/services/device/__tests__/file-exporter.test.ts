import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileExporter } from '../file-exporter';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(text) {
  await deviceFileExporter.shareTextFile({ name: 'export.csv', mimeType: 'text/csv', text });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('shares a cache file with the given name and MIME type', async () => {
  const file = await shareCsv('text');
  expect(file.name).toBe('export.csv');
  expect(file.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
});

it('keeps the file readable after sharing, also after a second export of the same name', async () => {
  const firstFile = await shareCsv('café 🧑‍💻');
  await shareCsv('second');
  expect(await firstFile.text()).toBe('café 🧑‍💻');
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await expect(shareCsv('text')).rejects.toThrow('Another share request');
});

it('deletes exported files and no other cache file', async () => {
  const otherFile = new File(Paths.cache, 'other.txt');
  otherFile.create();
  const exportedFile = await shareCsv('text');
  await deviceFileExporter.deleteExportedFiles();
  expect([exportedFile.exists, otherFile.exists]).toEqual([false, true]);
});

it('resolves when there is no exported file to delete', async () => {
  await deviceFileExporter.deleteExportedFiles();
  await expect(deviceFileExporter.deleteExportedFiles()).resolves.toBeUndefined();
});
