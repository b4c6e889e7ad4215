import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { PickedFile } from './pickFile';

export type PhotoSource = 'camera' | 'photos';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 0.8 };

/** Asks for the permission now, and no sooner. Undefined when the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<PickedFile | 'denied' | undefined> {
  const camera = source === 'camera';
  const { granted } = await (camera
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';
  const { assets } = await (camera ? launchCameraAsync(OPTIONS) : launchImageLibraryAsync(OPTIONS));
  const asset = assets?.[0];
  if (!asset) return undefined;
  const { uri, file, fileName, fileSize, mimeType } = asset;
  return {
    uri,
    file,
    size: fileSize,
    name: fileName || (uri.split('/').at(-1) ?? ''),
    mime: mimeType ?? 'image/jpeg',
  };
}
