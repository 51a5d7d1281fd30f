import { useState } from 'react';
import { FollowUp } from '@/components/chat/FollowUp';
import { NewChat } from '@/components/chat/NewChat';
import { ThreadView } from '@/components/chat/ThreadView';
import { ConversationDialog } from '@/components/home/ConversationDialog';
import { LockedScreen } from '@/components/shell/LockedScreen';
import { StatusBanner } from '@/components/shell/StatusBanner';
import { IconButton, Screen } from '@/components/ui';
import { useLocked } from '@/hooks/useLocked';
import type { ScreenProps } from '@/navigation/routes';
import { useConversationStore } from '@/stores/conversationStore';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { conversationId, ...start } = route.params ?? {};
  const conversation = useConversationStore((state) =>
    state.conversations.find(({ id }) => id === conversationId),
  );
  const [managing, setManaging] = useState(false);

  if (useLocked()) return <LockedScreen />;
  if (conversationId === undefined) {
    return <NewChat {...start} onStarted={(id) => navigation.replaceParams({ conversationId: id })} />;
  }
  return (
    <Screen
      key={conversationId}
      title={conversation?.title ?? 'Chat'}
      trailing={
        conversation && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Conversation actions"
            onPress={() => setManaging(true)}
          />
        )
      }
      layout="fill"
      banner={<StatusBanner />}
      footer={<FollowUp conversationId={conversationId} />}
    >
      <ThreadView conversationId={conversationId} />
      {managing && conversation && (
        <ConversationDialog
          conversation={conversation}
          onDeleted={() => navigation.goBack()}
          onClose={() => setManaging(false)}
        />
      )}
    </Screen>
  );
}
