import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickImage(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  const asset = assets?.[0];
  return asset ? new File(asset.uri) : null;
}
