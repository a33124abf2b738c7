import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { toUploadFile } from './photoFile';
import { showError } from './toast';

export interface PickedPhoto {
  /** For a preview. */
  uri: string;
  file: Blob;
}

/** Opens the system's picker, which needs no permission. Gives none if the user cancels or is told of a failure. */
export async function pickPhotos(limit = 1): Promise<PickedPhoto[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    const photos: PickedPhoto[] = [];
    // One at a time, since a decoded photo can take 200 MB. Browsers ignore the limit.
    for (const asset of assets?.slice(0, limit) ?? [])
      photos.push({ uri: asset.uri, file: await toUploadFile(asset) });
    return photos;
  } catch {
    showError(t('account.error_not_a_photo'));
    return [];
  }
}
