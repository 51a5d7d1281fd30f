/** The keys that more than one module uses. */
export const queryKeys = {
  folders: ['folders'],
  conversations: ['conversations'],
  thread: (conversationId: string) => ['thread', conversationId],
};
