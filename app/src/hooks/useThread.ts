import { replaceEqualDeep, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getMessages } from '@/api/conversations';
import { hasCode } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { forgetConversation } from '@/services/conversations';
import { useReplying } from '@/stores/replyStore';
import { useThreadStore } from '@/stores/threadStore';
import { withNewestPage, withOlderPage } from '@/utils/thread';

async function refresh(id: string, signal: AbortSignal) {
  const { restore, commit } = useThreadStore.getState();
  try {
    const page = await getMessages(id);
    await restore(id);
    if (!signal.aborted) commit(id, (thread) => replaceEqualDeep(thread, withNewestPage(thread, page)));
    return null;
  } catch (error) {
    if (hasCode(error, 'notFound')) forgetConversation(id);
    throw error;
  }
}

/** A conversation's messages: the cached ones at once, then the server's. `thread` is undefined until either comes. */
export function useThread(id: string) {
  const thread = useThreadStore((state) => state.threads[id]);
  useEffect(() => void useThreadStore.getState().restore(id), [id]);

  const newest = useQuery({
    queryKey: queryKeys.thread(id),
    queryFn: ({ signal }) => refresh(id, signal),
    enabled: !useReplying(id),
    gcTime: 0,
    // The end of a reply needs no fetch: its stream has brought everything.
    staleTime: Infinity,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });

  const older = useMutation({
    mutationFn: (cursor: string) => getMessages(id, cursor),
    onSuccess: (page) => useThreadStore.getState().commit(id, (current) => withOlderPage(current, page)),
  });

  return {
    thread,
    error: newest.error,
    refetch: newest.refetch,
    olderError: older.error,
    loadOlder: () => {
      if (thread?.olderCursor && !older.isPending) older.mutate(thread.olderCursor);
    },
  };
}
