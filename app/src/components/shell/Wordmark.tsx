import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/ui';
import { size, space, TIGHT_FONT_SCALE } from '@/theme';
import mark from '../../../assets/mark.png';

export function Wordmark({ tagline }: { tagline: string }) {
  return (
    <Stack gap="xs" align="center">
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        MLS Assistant
      </Text>
      <Text variant="body" tone="secondary" align="center">
        {tagline}
      </Text>
    </Stack>
  );
}

// The picture has the wide margin that an app icon needs.
const styles = StyleSheet.create({
  mark: { width: size.mark, height: size.mark, marginVertical: -space.lg },
});
