import { useRef } from 'react';
import { Notice } from '@/components/ui';
import { ask } from '@/services/replies';
import { useOnline } from '@/stores/connectionStore';
import { useDraftStore } from '@/stores/draftStore';
import { useReplyStore } from '@/stores/replyStore';
import { Composer, type ComposerHandle } from './Composer';

/** The composer of a conversation, under the reason why its last question came back. */
export function FollowUp({ conversationId }: { conversationId: string }) {
  const composer = useRef<ComposerHandle>(null);
  const progress = useReplyStore((state) => state.replies[conversationId]);
  const retry = useOnline() ? { label: 'Retry', onPress: () => composer.current?.send() } : undefined;

  const send = (text: string) => {
    ask(conversationId, text);
    useDraftStore.getState().write(conversationId, '');
  };

  return (
    <>
      {progress?.state === 'unsent' && (
        <Notice tone="error" text={`Failed to send. ${progress.error.message}`} action={retry} />
      )}
      <Composer
        ref={composer}
        draftKey={conversationId}
        placeholder="Ask a follow-up"
        onSend={send}
        onStop={progress?.state === 'running' ? progress.stop : undefined}
      />
    </>
  );
}
