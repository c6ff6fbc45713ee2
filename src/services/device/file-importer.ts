import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileImporter } from '../services';

export const deviceFileImporter: FileImporter = {
  async pickFile() {
    // Android may report a .json file as application/octet-stream, so every type is accepted.
    // Without `copyToCacheDirectory`, `release` would delete the user's own file on Android.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;

    const cacheCopy = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` is absent when the document provider does not report one.
      sizeBytes: cacheCopy.size,
      readText: () => cacheCopy.text(),
      release() {
        if (cacheCopy.exists) cacheCopy.delete();
      },
    };
  },
};
