import {api} from './api';

// On Android the timeout covers the whole transfer.
const UPLOAD_TIMEOUT_MS = 120_000;

const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    uploadMedia: build.mutation({
      query: ({uploadPart, onProgress}) => {
        const data = new FormData();
        data.append('file', uploadPart);
        return {
          method: 'post',
          url: '/media',
          data,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress(event.progress ?? 0),
        };
      },
    }),
  }),
});

export const {useUploadMediaMutation} = mediaApi;
