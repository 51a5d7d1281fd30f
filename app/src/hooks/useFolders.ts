import { useQuery } from '@tanstack/react-query';
import { getFolders } from '@/api/conversations';
import { queryKeys } from '@/api/queryKeys';
import { useConversationStore } from '@/stores/conversationStore';

/** The cached folders, refreshed from the server. */
export function useFolders() {
  const folders = useConversationStore((state) => state.folders);
  const { isPending, error, refetch } = useQuery({
    queryKey: queryKeys.folders,
    queryFn: async ({ signal }) => {
      const fresh = await getFolders();
      if (!signal.aborted) useConversationStore.getState().setFolders(fresh);
      return null;
    },
  });
  return { folders, isPending, error, refetch };
}
