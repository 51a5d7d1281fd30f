import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Text } from './Text';

export type TagTone = 'secondary' | 'accent' | 'good' | 'error';

export function Tag({ label, tone = 'secondary' }: { label: string; tone?: TagTone }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
  },
  secondary: { backgroundColor: colors.selected },
  accent: { backgroundColor: colors.accentSoft },
  good: { backgroundColor: colors.goodSoft },
  error: { backgroundColor: colors.errorSoft },
}));
