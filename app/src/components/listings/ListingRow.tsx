import type { ListingSummary } from '@mls/core/contracts';
import { formatSize, formatStreet } from '@mls/core/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Inline, Photo, Stack, Text, Touchable } from '@/components/ui';
import { size, space } from '@/theme';
import { joinFacts, priceText, timingText } from '@/utils/listingText';
import { StatusTag } from './StatusTag';

export function ListingRow({ listing }: { listing: ListingSummary }) {
  const navigation = useNavigation();
  return (
    <Touchable
      testID="listing"
      onPress={() => navigation.navigate('Listing', { listingKey: listing.listingKey })}
      style={styles.row}
    >
      <Photo url={listing.photoUrl} style={styles.photo} />
      <Stack grow gap="xxs">
        <Inline gap="xs" justify="space-between" wrap>
          <Text variant="strong">{priceText(listing)}</Text>
          <StatusTag status={listing.status} />
        </Inline>
        <Text variant="caption">{formatSize(listing)}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {[formatStreet(listing), listing.city].filter(Boolean).join(', ')}
        </Text>
        <Text variant="tag" tone="faint">
          {joinFacts([listing.yearBuilt !== null && `Built ${listing.yearBuilt}`, timingText(listing)])}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.sm },
  photo: { width: size.thumbnail, height: size.thumbnail },
});
