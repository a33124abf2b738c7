import type { ImagePickerAsset } from 'expo-image-picker';

/** Safari on an iPhone hands a page its HEIC photos as JPEG already. */
export async function toUploadFile({ file }: ImagePickerAsset): Promise<Blob> {
  return file!;
}
