import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { useSessionStore } from '@/stores/sessionStore';

/** Sends the agent to Settings, and brings them back to this screen once the name is saved. */
export function BrokeragePrompt() {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  useEffect(
    () =>
      useSessionStore.subscribe(({ user }) => {
        if (user?.brokerageName) navigation.dispatch(StackActions.popTo(name, params));
      }),
    [navigation, name, params],
  );
  return (
    <EmptyState
      icon="business-outline"
      title="Add your brokerage name"
      text="Every page of a PDF carries it. Save it in Settings, and the export goes on."
    >
      <Button label="Open Settings" onPress={() => navigation.navigate('Settings')} />
    </EmptyState>
  );
}
