import { LIMITS } from '@pickleball/core/common/limits';
import { reviewFieldsSchema, type ReviewFields } from '@pickleball/core/venues/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode } from '@/lib/apiErrors';
import { pickPhotos, type PickedPhoto } from '@/lib/photoPicker';
import { mediaUrl } from '@/lib/serverAddress';
import { useUploadPhotoMutation } from '@/slices/mediaApi';
import { useSaveReviewMutation } from '@/slices/venuesApi';

/** A photo of the saved review has only a key. A new one gains its key once uploaded, so a retry skips it. */
type DraftPhoto =
  { uri: string; key: string; picked?: PickedPhoto } | { uri: string; key?: undefined; picked: PickedPhoto };

export interface ReviewDraft {
  rating: ReviewFields['rating'] | undefined;
  setRating(rating: ReviewFields['rating']): void;
  setText(text: string): void;
  photoUris: string[];
  addPhotos(): Promise<void>;
  removePhoto(index: number): void;
  isChanged: boolean;
  errors: { rating?: string; text?: string };
  isSending: boolean;
  failure: unknown;
  /** Resolves to whether the review was saved. */
  send(): Promise<boolean>;
}

export function useReviewDraft(venueId: string, saved: ReviewFields | null): ReviewDraft {
  const { t } = useTranslation();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [saveReview] = useSaveReviewMutation();
  const [rating, setRating] = useState(saved?.rating);
  const [text, setText] = useState(saved?.text ?? '');
  const [photos, setPhotos] = useState<DraftPhoto[]>(
    saved?.photoKeys.map((key) => ({ uri: mediaUrl(key), key })) ?? [],
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  const parsed = reviewFieldsSchema.safeParse({ rating, text });
  const isWrong = (field: string): boolean =>
    showsErrors && Boolean(parsed.error?.issues.some(({ path }) => path[0] === field));

  async function uploadedKeys(): Promise<string[]> {
    const keys: string[] = [];
    for (const photo of photos) {
      const { key } = photo.key === undefined ? await uploadPhoto(photo.picked).unwrap() : photo;
      setPhotos((current) => current.map((other) => (other === photo ? { ...photo, key } : other)));
      keys.push(key);
    }
    return keys;
  }

  async function send(): Promise<boolean> {
    setShowsErrors(true);
    if (!parsed.data) return false;
    setSending(true);
    setFailure(undefined);
    try {
      await saveReview({ ...parsed.data, venueId, photoKeys: await uploadedKeys() }).unwrap();
      return true;
    } catch (error) {
      setFailure(error);
      // The server drops uploads that wait too long for their review.
      if (errorCode(error) === 'media_unavailable')
        setPhotos((current) =>
          current.map((photo) => (photo.picked ? { uri: photo.uri, picked: photo.picked } : photo)),
        );
      return false;
    } finally {
      setSending(false);
    }
  }

  return {
    rating,
    setRating,
    setText,
    photoUris: photos.map(({ uri }) => uri),
    async addPhotos() {
      const added = await pickPhotos(LIMITS.photosPerReview - photos.length);
      setPhotos((current) =>
        [...current, ...added.map((picked) => ({ uri: picked.uri, picked }))].slice(
          0,
          LIMITS.photosPerReview,
        ),
      );
    },
    removePhoto: (index) => setPhotos((current) => current.filter((_, at) => at !== index)),
    isChanged:
      rating !== saved?.rating ||
      text !== (saved?.text ?? '') ||
      photos.length !== (saved?.photoKeys.length ?? 0) ||
      photos.some(({ picked }) => picked),
    errors: {
      rating: isWrong('rating') ? t('venues.chooseRating') : undefined,
      text: isWrong('text') ? t('common.tooLong', { limit: LIMITS.reviewLength }) : undefined,
    },
    isSending,
    failure,
    send,
  };
}
