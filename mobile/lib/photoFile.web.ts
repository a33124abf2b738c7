import type { ImagePickerAsset } from 'expo-image-picker';
import type { PickedPhoto } from './photoFile';

/** The browser scales it, since expo-image-manipulator does so in script, on a canvas too large for Safari. */
export async function shrinkPhoto(
  asset: ImagePickerAsset,
  longestSide: number,
  quality: number,
): Promise<PickedPhoto> {
  const upright = await createImageBitmap(asset.file!);
  const scale = Math.min(1, longestSide / Math.max(upright.width, upright.height));
  const canvas = new OffscreenCanvas(Math.ceil(upright.width * scale), Math.ceil(upright.height * scale));
  const context = canvas.getContext('2d')!;
  // A JPEG would turn clear pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, canvas.width, canvas.height);
  upright.close();
  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(file), file };
}
