import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { selectHasContent } from '../../util/state/contentSlice';
import { selectLastSyncOutcome, syncContent } from '../../util/state/syncSlice';

function isFailure(outcome, hasContent) {
  return outcome === 'failed' || (outcome === 'notPublished' && hasContent);
}

/**
 * Returns a function that syncs the content and reports a failure. An automatic sync stays silent
 * when the screen already shows the failure: there is no cache, or the previous sync failed too.
 */
export function useSync() {
  const store = useStore();
  const { showToast } = useToast();

  return useCallback(
    async ({ isManual = false } = {}) => {
      const previousOutcome = selectLastSyncOutcome(store.getState());
      const { payload: outcome } = await store.dispatch(syncContent());
      const hasContent = selectHasContent(store.getState());
      const shouldReport = isManual || (hasContent && outcome !== previousOutcome);

      if (isFailure(outcome, hasContent) && shouldReport) showToast("Couldn't update content");
      if (outcome === 'offline' && isManual) showToast('No internet connection');
    },
    [showToast, store],
  );
}
