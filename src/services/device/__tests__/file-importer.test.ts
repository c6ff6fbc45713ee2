import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { deviceFileImporter } from '../file-importer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const cacheCopy = new File(Paths.cache, 'copy.json');

beforeEach(() => {
  cacheCopy.create({ overwrite: true });
  cacheCopy.write('"é"');
  const asset = { name: 'backup.json', uri: cacheCopy.uri, mimeType: 'application/octet-stream' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
});

it('requests a cache copy of a file of any type', async () => {
  await deviceFileImporter.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('returns the name, text and size in bytes, although the provider reports no size', async () => {
  const file = await deviceFileImporter.pickFile();
  expect([file.name, await file.readText(), file.sizeBytes]).toEqual(['backup.json', '"é"', 4]);
});

it('deletes the cache copy on release and accepts a second release', async () => {
  const file = await deviceFileImporter.pickFile();
  file.release();
  file.release();
  expect(cacheCopy.exists).toBe(false);
});

it('returns null on cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFileImporter.pickFile()).toBeNull();
});

it('rejects when the document cannot be copied', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the selected document.'));
  await expect(deviceFileImporter.pickFile()).rejects.toThrow('Failed to read');
});
