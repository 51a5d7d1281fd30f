import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { motion, opacity, radius, space, themedStyles } from '@/theme';

const BREATHING: CSSAnimationProperties = {
  animationName: { to: { opacity: opacity.disabled } },
  animationDuration: 2 * motion.calmMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A dot that breathes while a reply is on its way. */
export function Working() {
  const still = useReducedMotion();
  return (
    <Animated.View role="progressbar" aria-label="Answering" style={[useStyles().dot, !still && BREATHING]} />
  );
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
