import { LIMITS } from '@pickleball/core/common/limits';
import type { UploadedMedia } from '@pickleball/core/media/schema';
import { localFailure } from '@/lib/apiErrors';
import type { PickedPhoto } from '@/lib/photoPicker';
import { baseApi } from './baseApi';

const UPLOAD_TIMEOUT_MS = 120_000;

export const mediaApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<UploadedMedia, PickedPhoto>({
      queryFn: async ({ file }, _api, _options, send) => {
        if (file.size > LIMITS.bytesPerPhoto) return { error: localFailure('photo_too_large') };
        const body = new FormData();
        body.append('file', file);
        const { data, error } = await send({
          url: '/media',
          method: 'POST',
          body,
          timeout: UPLOAD_TIMEOUT_MS,
        });
        return error ? { error } : { data: data as UploadedMedia };
      },
    }),
  }),
});

export const { useUploadPhotoMutation } = mediaApi;
