import type { FileExporter, FileImporter, ImageSharer, PickedFile } from '@/services/services';
import { toPng } from 'html-to-image';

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

// view-shot uses html2canvas in a browser, which misplaces text under Tailwind's base styles and in a scaled view.
export const browserImageSharer: ImageSharer = {
  async shareView(view, size) {
    // In a browser, a View's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    downloadUrl(await toPng(element, { pixelRatio: size.width / element.offsetWidth }), 'daymark.png');
  },
};
