import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system picker needs no permission. Expo's fetch uploads a `File`, but not a `{ uri }` part. */
export async function pickImage(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Cropping also re-encodes a HEIC photo as JPEG, which the server accepts.
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  const asset = assets?.[0];
  return asset ? new File(asset.uri) : null;
}
