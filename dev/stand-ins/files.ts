import type { FileExporter, FileImporter, ImageSharer, PickedFile } from '@/services/services';
import { captureRef } from 'react-native-view-shot';


function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const browserFileExporter: FileExporter = {
  async shareTextFile({ name, mimeType, text }) {
    downloadUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), name);
  },
  deleteExportedFiles: async () => undefined,
};

function convertToPickedFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, readText: () => file.text(), release: () => undefined };
}

export const browserFileImporter: FileImporter = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => resolve(input.files?.[0] ? convertToPickedFile(input.files[0]) : null));
      input.click();
    }),
};

export const browserImageSharer: ImageSharer = {
  async shareView(view, size) {
    downloadUrl(await captureRef(view, { ...size, format: 'png', result: 'data-uri' }), 'daymark.png');
  },
};
