import { View, type ViewProps } from 'react-native';
import { radius, size, space, themedStyles } from '@/theme';

/** The box of a card. */
export function Panel({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().panel, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  divider: { height: size.line, backgroundColor: colors.border },
}));
