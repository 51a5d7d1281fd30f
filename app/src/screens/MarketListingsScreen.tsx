import { Evidence } from '@mls/core/contracts';
import { getListingsBehind } from '@/api/market';
import { ListingList } from '@/components/listings/ListingList';
import { StatusBanner } from '@/components/shell/StatusBanner';
import { EmptyState, Screen, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

/** The listings that a figure, a bar or a month was made from. */
export function MarketListingsScreen({ route: { params } }: ScreenProps<'MarketListings'>) {
  return (
    <Screen title="Behind the figure" layout="fill" banner={<StatusBanner />}>
      <ListingList
        queryKey={['market listings', params.evidence]}
        fetchPage={async (cursor) => getListingsBehind(Evidence.parse(JSON.parse(params.evidence)), cursor)}
        header={
          <Text variant="small" tone="secondary" style={{ paddingVertical: space.sm }}>
            {params.caption}
          </Text>
        }
        empty={
          <EmptyState
            icon="search-outline"
            title="No listings here"
            text="Go back and choose another month or group."
          />
        }
      />
    </Screen>
  );
}
