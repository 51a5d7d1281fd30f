import type { Conversation, ConversationFilter, Folder, Page } from '@mls/core/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { cachedAs } from '@/utils/cache';
import { withConversations, withPage } from '@/utils/conversationList';

interface ConversationState {
  /** Every conversation seen so far, newest first. Home filters it, so chips and search work offline. */
  conversations: Conversation[];
  folders: Folder[];
  put: (conversation: Conversation) => void;
  putPage: (filter: ConversationFilter, page: Page<Conversation>, olderThan?: string) => void;
  remove: (id: string) => void;
  /** Conversations in a folder that is gone become unfiled. */
  setFolders: (folders: Folder[]) => void;
}

export const useConversationStore = create<ConversationState>()(
  persist((set, get) => {
    const save = (conversations: Conversation[]) =>
      set({ conversations: replaceEqualDeep(get().conversations, conversations) });
    return {
      conversations: [],
      folders: [],
      put: (conversation) => save(withConversations(get().conversations, [conversation])),
      putPage: (filter, page, olderThan) => save(withPage(get().conversations, filter, page, olderThan)),
      remove: (id) => save(get().conversations.filter((conversation) => conversation.id !== id)),
      setFolders: (folders) => {
        const gone = get().folders.filter((old) => !folders.some(({ id }) => id === old.id));
        set({ folders: [...folders].sort((a, b) => a.name.localeCompare(b.name)) });
        if (gone.length === 0) return;
        save(
          get().conversations.map((conversation) =>
            gone.some(({ id }) => id === conversation.folderId)
              ? { ...conversation, folderId: null }
              : conversation,
          ),
        );
      },
    };
  }, cachedAs('conversations')),
);
