import type { Message } from '@mls/core/contracts';
import { memo } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { motion, radius, space, themedStyles } from '@/theme';

const RISE = FadeInDown.duration(motion.quickMs);

export const Question = memo(function Question({ message }: { message: Message }) {
  return (
    <Animated.View
      key={message.id}
      testID="question"
      entering={message.status === 'sending' ? RISE : undefined}
      style={useStyles().bubble}
    >
      <Text selectable tone="inverse">
        {message.text}
      </Text>
    </Animated.View>
  );
});

const useStyles = themedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.tail,
    backgroundColor: colors.inverse,
  },
}));
