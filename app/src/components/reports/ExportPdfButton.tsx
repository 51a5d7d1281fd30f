import type { Card, Message } from '@mls/core/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Inline } from '@/components/ui';
import { cardAddress } from '@/navigation/routes';
import { useOnline } from '@/stores/connectionStore';

interface Props {
  message: Message;
  card: Card;
  /** For a card's foot. */
  compact?: boolean;
  disabled?: boolean;
  /** Called before another screen opens, so that a sheet can close. */
  onLeave?: () => void;
}

/** Opens a card's PDF. Where there is room, a pricing report can be personalized first. */
export function ExportPdfButton({ message, card, compact, disabled, onLeave }: Props) {
  const navigation = useNavigation();
  const online = useOnline();
  const open = (screen: 'PdfPreview' | 'ReportOptions') => ({
    disabled: disabled || !online,
    style: !compact && styles.wide,
    onPress: () => {
      onLeave?.();
      navigation.navigate(screen, cardAddress(message, card));
    },
  });

  return (
    <Inline gap="sm" wrap>
      {!compact && 'compSet' in card.data && (
        <Button kind="secondary" label="Personalize" {...open('ReportOptions')} />
      )}
      <Button
        kind={compact ? 'secondary' : 'primary'}
        compact={compact}
        icon="document-text-outline"
        label="Export PDF"
        {...open('PdfPreview')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
