import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { t } from 'i18next';
import { shrinkPhoto, type PickedPhoto } from './photoFile';
import { showError } from './toast';

export type { PickedPhoto };

/** More than the server keeps, and small enough for a gym's connection. */
const LONGEST_SIDE = 2048;
const QUALITY = 0.85;

async function choose(limit: number): Promise<ImagePickerAsset[]> {
  try {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return (await launchImageLibraryAsync({ mediaTypes: 'images', ...options })).assets ?? [];
  } catch {
    showError(t('account.error_not_a_photo'));
    return [];
  }
}

/** Opens the system's picker, which needs no permission. It names to the user any photo that it leaves out. */
export async function pickPhotos(limit = 1, onChosen?: () => void): Promise<PickedPhoto[]> {
  const assets = await choose(limit);
  onChosen?.();
  const photos: PickedPhoto[] = [];
  const problems: string[] = [];
  const surplus: string[] = [];
  // One at a time, since a decoded photo can take 200 MB. Browsers ignore the limit.
  for (const [index, asset] of assets.entries()) {
    const name = asset.fileName ?? t('account.photoNumber', { number: index + 1 });
    if (photos.length === limit) surplus.push(name);
    else
      await shrinkPhoto(asset, LONGEST_SIDE, QUALITY).then(
        (photo) => photos.push(photo),
        () => problems.push(t('account.photoUnreadable', { name })),
      );
  }
  if (surplus.length > 0) problems.push(t('account.photosLeftOut', { names: surplus.join(', ') }));
  if (problems.length > 0) showError(problems.join('\n'));
  return photos;
}
