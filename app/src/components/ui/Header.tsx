import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWideScreen } from '@/hooks/useWideScreen';
import { useMenuStore } from '@/stores/menuStore';
import { size, space, themedStyles, TIGHT_FONT_SCALE } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  leading?: 'back' | 'menu' | 'none';
  /** One IconButton. */
  trailing?: ReactNode;
}

export function Header({ title, leading = 'back', trailing }: HeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const showMenu = useMenuStore((state) => state.show);
  const wide = useWideScreen();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === 'back' && (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        {leading === 'menu' && !wide && <IconButton icon="menu-outline" label="Menu" onPress={showMenu} />}
      </View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    height: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: size.line,
    borderColor: colors.border,
  },
  side: { minWidth: size.touch },
  title: { flex: 1 },
}));
