import type { ConversationInput, Folder } from '@mls/core/contracts';
import * as server from '@/api/conversations';
import { hasCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { useConversationStore } from '@/stores/conversationStore';
import { useDraftStore } from '@/stores/draftStore';
import { useReportStore } from '@/stores/reportStore';
import { useThreadStore } from '@/stores/threadStore';
import { EMPTY_THREAD } from '@/utils/thread';
import { abandonReply, ask } from './replies';

/** The store, once no list that was asked for before a change can arrive and undo it. */
async function settledStore() {
  for (const queryKey of [queryKeys.conversations, queryKeys.folders]) {
    await queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
  return useConversationStore.getState();
}

/** What another device has deleted already is as good as deleted. */
function unlessGone(error: unknown) {
  if (!hasCode(error, 'notFound')) throw error;
}

/** Opens a conversation with its first question, and returns its id. */
export async function startConversation(text: string, folderId?: string) {
  const conversation = await server.createConversation({ folderId });
  useConversationStore.getState().put(conversation);
  useThreadStore.getState().change(conversation.id, () => EMPTY_THREAD);
  ask(conversation.id, text);
  return conversation.id;
}

export async function updateConversation(id: string, input: ConversationInput) {
  const conversation = await server.updateConversation(id, input);
  (await settledStore()).put(conversation);
}

export function forgetConversation(id: string) {
  abandonReply(id);
  useConversationStore.getState().remove(id);
  useThreadStore.getState().forget(id);
  useReportStore.getState().forget(id);
  useDraftStore.getState().discard(id);
}

export async function deleteConversation(id: string) {
  await server.deleteConversation(id).catch(unlessGone);
  await settledStore();
  forgetConversation(id);
}

async function replaceFolder(id: string, ...replacement: Folder[]) {
  const { folders, setFolders } = await settledStore();
  setFolders([...folders.filter((folder) => folder.id !== id), ...replacement]);
}

/** Renames the folder with this id, or creates one. */
export async function saveFolder(name: string, id?: string) {
  const folder = await (id ? server.renameFolder(id, name) : server.createFolder(name));
  await replaceFolder(folder.id, folder);
  return folder;
}

export async function deleteFolder(id: string) {
  await server.deleteFolder(id).catch(unlessGone);
  await replaceFolder(id);
}
