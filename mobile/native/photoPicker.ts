import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../lib/services';

/** The system picker runs outside the app, so it needs no library permission. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.85 });
    const asset = assets?.[0];
    if (!asset) return null;

    // React Native's FormData uploads a file from this description, in place of a Blob. Android
    // requires a name and a type. The server reads the real type from the bytes.
    const filePart = {
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      type: asset.mimeType ?? 'image/jpeg',
    };
    return {
      file: filePart as unknown as Blob,
      sizeBytes: asset.fileSize ?? null,
      previewUri: asset.uri,
    };
  },
};
