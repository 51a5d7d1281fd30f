import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button closes what is on top, before it leaves the screen. */
export function useDismissKey(dismiss: () => void) {
  const onPress = useEffectEvent(dismiss);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, []);
}
