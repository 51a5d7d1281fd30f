import type { ImagePickerAsset } from 'expo-image-picker';

export const photoPart = ({ file }: ImagePickerAsset): Blob => file ?? new Blob();
