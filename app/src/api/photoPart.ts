import type { ImagePickerAsset } from 'expo-image-picker';

/** React Native's FormData takes a file's address where the web's takes a Blob. */
export const photoPart = ({ uri, mimeType = 'image/jpeg' }: ImagePickerAsset) =>
  ({ uri, name: 'photo', type: mimeType }) as unknown as Blob;
