import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { motion, opacity, radius, space, themedStyles } from '@/theme';

/** A dot that breathes while a reply is on its way. */
export function Working() {
  const strength = useSharedValue(1);
  useEffect(() => {
    strength.set(withRepeat(withTiming(opacity.disabled, { duration: 2 * motion.calmMs }), -1, true));
  }, [strength]);
  const breathing = useAnimatedStyle(() => ({ opacity: strength.get() }));
  return <Animated.View role="progressbar" aria-label="Answering" style={[useStyles().dot, breathing]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: space.md,
    height: space.md,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
