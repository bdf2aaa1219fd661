import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { isTransientError } from '../api/ApiError';
import { translateKey } from '../i18n';
import { uploadMedia } from '../services/mediaService';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessages';
import { prepareFile } from '../utils/mediaFiles';

const MAX_RETRY_COUNT = 3;

function buildFinishedUpload(media) {
  const { id: key, thumbnailUrl: uri, kind, fileName } = media;
  return { key, uri, kind, fileName, status: 'done', progress: 1, error: null, media };
}

/**
 * Uploads the files of a `MediaSourceSheet`. An upload's `status` is "uploading", "failed" or
 * "done". It continues after the component unmounts: `onUploaded` is still called, or else a toast
 * says why not.
 */
export function useUploads({ initialMedia = [], onUploaded } = {}) {
  const [uploads, setUploads] = useState(() => initialMedia.map(buildFinishedUpload));
  const onUploadedRef = useRef(onUploaded);
  const isMountedRef = useRef(true);
  const { mutateAsync: sendFile } = useMutation({
    mutationFn: uploadMedia,
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(() => {
    onUploadedRef.current = onUploaded;
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  });

  function updateUpload(key, changes) {
    setUploads((current) =>
      current.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
    );
  }

  async function runUpload(upload) {
    const { signal } = upload.abortController;
    const onProgress = (progress) => updateUpload(upload.key, { progress });
    const outcome = await prepareFile(upload)
      .then((file) => sendFile({ file, signal, onProgress }))
      .then(
        (media) => ({ status: 'done', progress: 1, error: null, media }),
        (error) => ({ status: 'failed', error }),
      );
    if (signal.aborted) return;
    updateUpload(upload.key, outcome);
    if (outcome.media) onUploadedRef.current?.(outcome.media, { ...upload, ...outcome });
    if (outcome.error && onUploadedRef.current && !isMountedRef.current) {
      showToast(translateKey('media.notSent', { reason: getErrorMessage(outcome.error) }), 'error');
    }
  }

  function addFiles(files) {
    const newUploads = files.map((file) => ({
      ...file,
      key: randomUUID(),
      status: 'uploading',
      progress: 0,
      error: null,
      media: null,
      abortController: new AbortController(),
    }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(runUpload);
  }

  function retryUpload(key) {
    updateUpload(key, { status: 'uploading', progress: 0, error: null });
    runUpload(uploads.find((upload) => upload.key === key));
  }

  function removeUpload(key) {
    uploads.find((upload) => upload.key === key)?.abortController?.abort();
    setUploads((current) => current.filter((upload) => upload.key !== key));
  }

  const media = uploads.flatMap((upload) => upload.media ?? []);
  return {
    uploads,
    media,
    mediaIds: media.map(({ id }) => id),
    isSettled: media.length === uploads.length,
    addFiles,
    retryUpload,
    removeUpload,
  };
}
