import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCurrentUser } from '../stores/loginStore';
import { createUserStorage } from '../stores/userStorage';

const STORAGE_KEY = 'applicationDraft';
const QUERY_KEY = [STORAGE_KEY];

/** A draft that was started from another application is obsolete. */
function selectDraft(storedDraft, baseId) {
  return storedDraft.baseId === baseId ? storedDraft : { baseId, values: {} };
}

function createDraftWriter(queryClient, storage, baseId) {
  /** Writes to storage only, so that a keystroke re-renders no screen. */
  function persistDraft(changes) {
    const draft = selectDraft(queryClient.getQueryData(QUERY_KEY), baseId);
    const nextDraft = { ...draft, ...changes, values: { ...draft.values, ...changes.values } };
    storage.setItem(STORAGE_KEY, JSON.stringify(nextDraft));
    return nextDraft;
  }

  function updateDraft(changes) {
    queryClient.setQueryData(QUERY_KEY, persistDraft(changes));
  }

  function resetDraft(changes = {}) {
    queryClient.setQueryData(QUERY_KEY, {});
    updateDraft(changes);
  }

  return { persistDraft, updateDraft, resetDraft };
}

/**
 * What the user has entered since the application `baseId`, kept on the device until sign-out.
 * A draft is `{ values, stepName?, hasSeenSummary?, isRejectionDismissed? }`. Its documents are
 * media ids, because signed URLs expire.
 */
export function useApplicationDraft(baseId) {
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id;
  const storage = useMemo(() => createUserStorage(userId), [userId]);
  const draftQuery = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {},
    select: (storedDraft) => selectDraft(storedDraft, baseId),
    staleTime: 'static',
    gcTime: Infinity,
  });
  const draftWriter = useMemo(
    () => createDraftWriter(queryClient, storage, baseId),
    [queryClient, storage, baseId],
  );
  return { draftQuery, draftWriter };
}
