import { searchListings } from '@/api/listings';
import { ListingList } from '@/components/listings/ListingList';
import { StatusBanner } from '@/components/shell/StatusBanner';
import { EmptyState, Screen, Text } from '@/components/ui';
import { useCard } from '@/hooks/useCard';
import type { ScreenProps } from '@/navigation/routes';
import { useOnline } from '@/stores/connectionStore';
import { space } from '@/theme';

/** Every match of a card's search, as the MLS stands now. Offline, the listings that the card saved. */
export function MatchesScreen({ route }: ScreenProps<'Matches'>) {
  const card = useCard(route.params, 'listings');
  const online = useOnline();
  const none = (
    <EmptyState
      icon="search-outline"
      title="No matches now"
      text="Go back and ask again for fresh results."
    />
  );
  return (
    <Screen title="All matches" layout="fill" banner={<StatusBanner />}>
      {card ? (
        <ListingList
          queryKey={['matches', route.params, online]}
          fetchPage={async (cursor) =>
            online && card.queryParams.kind === 'search'
              ? searchListings({ query: card.queryParams, cursor })
              : { items: card.data.listings, nextCursor: null }
          }
          header={
            <Text variant="small" tone="secondary" style={{ paddingVertical: space.sm }}>
              {card.summary}
            </Text>
          }
          empty={none}
        />
      ) : (
        none
      )}
    </Screen>
  );
}
