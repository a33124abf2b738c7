import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

const LONGEST_SIDE = 2048;

/** A JPEG, since the server cannot read HEIC, and small enough for a gym's connection. */
export async function toUploadFile({ uri }: ImagePickerAsset): Promise<Blob> {
  // The picker's own sizes can be 0, or those before rotation.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = upright;
  const side = Math.min(LONGEST_SIDE, Math.max(width, height));
  const fitted = await ImageManipulator.manipulate(upright)
    .resize(width > height ? { width: side } : { height: side })
    .renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  upright.release();
  fitted.release();
  // React Native's FormData takes a file in this shape.
  return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
