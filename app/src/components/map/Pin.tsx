import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { radius, size, themedStyles } from '@/theme';
import type { PinKind } from './types';

interface Props {
  kind: PinKind;
  mark?: string;
  style?: StyleProp<ViewStyle>;
}

/** A comp is the same numbered dot in the list, on the plot and on the map. */
export function Pin({ kind, mark, style }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.pin, mark === undefined && styles.small, styles[kind], style]}>
      {mark !== undefined && (
        <Text variant="axis" tone={kind === 'comp' ? 'inverse' : 'secondary'} allowFontScaling={false}>
          {mark}
        </Text>
      )}
    </View>
  );
}

export function HomePin() {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.pin, styles.home]}>
      <Icon name="home" tone="onAccent" size={size.iconSmall} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pin: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.line,
    borderColor: colors.page,
  },
  small: { width: size.dot, height: size.dot },
  home: { width: size.send, height: size.send, borderWidth: size.thickLine, backgroundColor: colors.accent },
  comp: { backgroundColor: colors.inverse },
  excluded: { borderColor: colors.faintText, backgroundColor: colors.page },
  // Told apart by shape as well as color.
  active: { backgroundColor: colors.good },
  pending: { borderRadius: 0, backgroundColor: colors.accent },
  expired: { borderWidth: size.thickLine, borderColor: colors.faintText },
}));
