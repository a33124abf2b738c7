import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

export interface PickedPhoto {
  /** For a preview. */
  uri: string;
  file: Blob;
}

/** An upright JPEG, since the server cannot read HEIC. */
export async function shrinkPhoto(
  asset: ImagePickerAsset,
  longestSide: number,
  quality: number,
): Promise<PickedPhoto> {
  // The picker's own sizes can be 0, or those before rotation.
  const upright = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const { width, height } = upright;
  const side = Math.min(longestSide, Math.max(width, height));
  const fitted = await ImageManipulator.manipulate(upright)
    .resize(width > height ? { width: side } : { height: side })
    .renderAsync();
  const { uri } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  upright.release();
  fitted.release();
  // Expo's fetch sends a File, and refuses React Native's `{ uri }` parts.
  return { uri, file: new File(uri) };
}
