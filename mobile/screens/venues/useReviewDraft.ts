import { LIMITS } from '@pickleball/core/common/limits';
import { reviewFieldsSchema, type ReviewFields } from '@pickleball/core/venues/schema';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraft } from '@/hooks/useDraft';
import { useFailure } from '@/hooks/useFailure';
import { errorCode } from '@/lib/apiErrors';
import { newId } from '@/lib/ids';
import { pickPhotos, type PickedPhoto } from '@/lib/photoPicker';
import { mediaUrl } from '@/lib/serverAddress';
import { useUploadPhotoMutation } from '@/slices/mediaApi';
import { useSaveReviewMutation } from '@/slices/venuesApi';

const draftSchema = z.object({
  rating: reviewFieldsSchema.shape.rating.optional(),
  text: z.string(),
  /** A new photo gains its key once uploaded, so a retry skips it. Its file lasts only while the form is open. */
  photos: z.object({ id: z.string(), key: z.string().optional() }).array(),
});

export interface ReviewDraft {
  isLoaded: boolean;
  rating: ReviewFields['rating'] | undefined;
  setRating(rating: ReviewFields['rating']): void;
  text: string;
  setText(text: string): void;
  photos: { id: string; uri: string }[];
  hasLostPhotos: boolean;
  addPhotos(): Promise<void>;
  removePhoto(id: string): void;
  isChanged: boolean;
  errors: { rating?: string; text?: string };
  /** While photos are being shrunk or the review is being sent, nothing can be changed. */
  isBusy: boolean;
  /** Its photos are up and the review itself has left, so it can no longer be stopped. */
  isSaving: boolean;
  failure: unknown;
  /** Counted from 1, when the failure was one photo's. */
  failedPhoto?: number;
  /** Resolves to whether the review was saved. */
  send(): Promise<boolean>;
  /** Also stops a review whose photos are on their way. */
  discard(): void;
}

export function useReviewDraft(venueId: string, saved: ReviewFields | null): ReviewDraft {
  const { t } = useTranslation();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [saveReview, { isLoading: isSaving }] = useSaveReviewMutation();
  const initial = {
    rating: saved?.rating,
    text: saved?.text ?? '',
    photos: saved?.photoKeys.map((key) => ({ id: key, key })) ?? [],
  };
  const { draft, setDraft, clearDraft, isLoaded } = useDraft(`review/${venueId}`, draftSchema, initial);
  const [files, setFiles] = useState<Record<string, PickedPhoto>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useFailure();
  const [failedPhoto, setFailedPhoto] = useState<number>();
  const sending = useRef<AbortController>(undefined);
  useEffect(() => () => sending.current?.abort(), []);

  const photos = draft.photos.filter(({ id, key }) => key ?? files[id]);
  const parsed = reviewFieldsSchema.safeParse(draft);
  const isWrong = (field: string): boolean =>
    showsErrors && Boolean(parsed.error?.issues.some(({ path }) => path[0] === field));
  const change = (fields: Partial<typeof draft>): void => setDraft((current) => ({ ...current, ...fields }));

  async function uploadAndSave(fields: ReviewFields, signal: AbortSignal): Promise<boolean> {
    const uploaded = [...photos];
    for (const [index, { id, key }] of photos.entries()) {
      if (key) continue;
      const { data, error } = await uploadPhoto(files[id]!);
      setFailure(error);
      setFailedPhoto(error && index + 1);
      if (!data || signal.aborted) return false;
      uploaded[index] = { id, key: data.key };
      change({ photos: [...uploaded] });
    }
    const { error } = await saveReview({ ...fields, venueId, photoKeys: uploaded.map(({ key }) => key!) });
    if (!error) clearDraft();
    else setFailure(error);
    // The server drops uploads that wait too long for their review.
    if (errorCode(error) === 'media_unavailable' && !signal.aborted)
      change({
        photos: uploaded.map(({ id, key }) => (saved?.photoKeys.includes(id) ? { id, key } : { id })),
      });
    return !error;
  }

  return {
    isLoaded,
    rating: draft.rating,
    setRating: (rating) => change({ rating }),
    text: draft.text,
    setText: (text) => change({ text }),
    photos: photos.map(({ id, key }) => ({ id, uri: files[id]?.uri ?? mediaUrl(key!) })),
    hasLostPhotos: photos.length < draft.photos.length,
    async addPhotos() {
      const picked = await pickPhotos(LIMITS.photosPerReview - photos.length, () => setBusy(true));
      const added = Object.fromEntries(picked.map((photo) => [newId(), photo]));
      setFiles({ ...files, ...added });
      change({ photos: [...photos, ...Object.keys(added).map((id) => ({ id }))] });
      setBusy(false);
    },
    removePhoto(id) {
      setFailure(undefined);
      change({ photos: photos.filter((photo) => photo.id !== id) });
    },
    isChanged:
      draft.rating !== initial.rating ||
      draft.text !== initial.text ||
      photos.map(({ id }) => id).join() !== initial.photos.map(({ id }) => id).join(),
    errors: {
      rating: isWrong('rating') ? t('venues.chooseRating') : undefined,
      text: isWrong('text') ? t('common.tooLong', { limit: LIMITS.reviewLength }) : undefined,
    },
    isBusy,
    isSaving,
    failure,
    failedPhoto,
    async send() {
      setShowsErrors(true);
      if (!parsed.data) return false;
      setBusy(true);
      setFailure(undefined);
      setFailedPhoto(undefined);
      sending.current = new AbortController();
      return uploadAndSave(parsed.data, sending.current.signal).finally(() => setBusy(false));
    },
    discard() {
      sending.current?.abort();
      clearDraft();
    },
  };
}
