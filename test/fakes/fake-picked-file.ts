import type { FakeServices } from './fake-services';

/** Makes the next file picker return a file that holds `text`. */
export function stubPickedFile(services: FakeServices, text: string, sizeBytes = text.length) {
  const file = { name: 'backup.json', sizeBytes, readText: jest.fn().mockResolvedValue(text), release: jest.fn() };
  services.fileImporter.pickFile.mockResolvedValueOnce(file);
  return file;
}
