import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { resolveUrl } from '../../util/api/apiClient';
import { selectContent } from '../../util/state/contentSlice';
import { selectIsOnline } from '../../util/state/deviceSlice';
import { selectIsSyncing, selectLastSyncOutcome } from '../../util/state/syncSlice';

function selectSyncedContent(state) {
  const isSynced = !selectIsSyncing(state) && selectLastSyncOutcome(state) === 'synced';
  return isSynced && selectIsOnline(state) ? selectContent(state) : null;
}

function getPictureUrls({ speakers, attractions }) {
  const urls = [
    ...speakers.map(({ photoUrl }) => photoUrl),
    ...attractions.map(({ imageUrl }) => imageUrl),
  ];
  return new Set(urls.filter(Boolean));
}

/** Downloads the content's pictures to the disk cache after each sync, so that they show offline. */
export function usePicturePrefetch() {
  const { apiUrl, images } = useServices();
  const content = useSelector(selectSyncedContent);

  useEffect(() => {
    if (!content) return undefined;
    let isCancelled = false;

    // One URL at a time: a batch stops at its first failure, and would saturate a slow network.
    async function prefetchPictures() {
      for (const url of getPictureUrls(content)) {
        if (isCancelled) return;
        // A failed picture keeps its placeholder, and the next sync requests it again.
        await images.prefetch(resolveUrl(apiUrl, url)).catch(() => {});
      }
    }
    prefetchPictures();

    return () => {
      isCancelled = true;
    };
  }, [apiUrl, content, images]);
}
