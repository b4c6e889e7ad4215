import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickedFile } from './pickFile';
import { pickerGone } from './systemPicker';

export type PhotoSource = 'camera' | 'photos';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // An iPhone would otherwise give HEIC, which browsers cannot show.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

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
  await pickerGone();
  const { uri, file, fileName, fileSize, mimeType } = asset;
  return {
    uri,
    file,
    size: fileSize,
    name: fileName || (uri.split('/').at(-1) ?? ''),
    mime: mimeType ?? 'image/jpeg',
  };
}
