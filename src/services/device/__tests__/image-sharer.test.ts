import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceFileExporter } from '../file-exporter';
import { deviceImageSharer } from '../image-sharer';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const SIZE = { width: 1080, height: 1350 };

async function shareImage() {
  await deviceImageSharer.shareView({}, SIZE);
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue(btoa(String.fromCharCode(...PNG_SIGNATURE)));
});

it.each([2, 3])('captures the requested pixel size at pixel ratio %i', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await shareImage();
  const { width, height } = jest.mocked(captureRef).mock.lastCall[1];
  const nativeScale = Platform.OS === 'ios' ? pixelRatio : 1;
  expect({ width: width * nativeScale, height: height * nativeScale }).toEqual(SIZE);
});

it('shares the PNG bytes and keeps them readable afterwards', async () => {
  const file = await shareImage();
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.png$/), { mimeType: 'image/png' });
  expect([...(await file.bytes())]).toEqual(PNG_SIGNATURE);
});

it('stores the image where deleteExportedFiles deletes it', async () => {
  const file = await shareImage();
  await deviceFileExporter.deleteExportedFiles();
  expect(file.exists).toBe(false);
});

it('rejects without a share sheet when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture view snapshot'));
  await expect(shareImage()).rejects.toThrow('Failed to capture');
  expect(shareAsync).not.toHaveBeenCalled();
});
