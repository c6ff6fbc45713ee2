import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from '../services';
import { createSharedFile } from './shared-files';

const IMAGE_FILE_NAME = 'daymark.png';

export const deviceImageSharer: ImageSharer = {
  async shareView(view, size) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // Its own temporary file may be on Android's external storage, and is not among those deleted at the next launch.
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    const file = createSharedFile(IMAGE_FILE_NAME);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },
};
