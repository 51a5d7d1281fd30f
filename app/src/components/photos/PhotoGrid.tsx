import { ROOM_LABELS, UNUSABLE_LABELS } from '@mls/core/condition';
import type { GradedPhoto, HomeCondition } from '@mls/core/contracts';
import { View } from 'react-native';
import { Icon, Inline, Photo, Stack, Text, Touchable } from '@/components/ui';
import { opacity, radius, ratio, size, space, themedStyles } from '@/theme';

const EFFECTS = [
  { photos: 'severeDamage', label: 'Severe damage', icon: 'alert-circle-outline', tone: 'error' },
  { photos: 'raisedBy', label: 'Raised the score', icon: 'arrow-up', tone: 'good' },
  { photos: 'loweredBy', label: 'Lowered the score', icon: 'arrow-down', tone: 'error' },
] as const;

export const effectOf = ({ url }: GradedPhoto, condition: HomeCondition | null) =>
  EFFECTS.find((effect) => condition?.[effect.photos].includes(url));

function nameOf({ room, unusable }: GradedPhoto) {
  if (room) return ROOM_LABELS[room];
  return unusable ? UNUSABLE_LABELS[unusable] : 'Not graded yet';
}

interface Props<Item> {
  photos: Item[];
  condition: HomeCondition | null;
  onRemove?: (photo: Item) => void;
}

/** Photos two abreast, each with its room, its score and what it did to the home's. */
export function PhotoGrid<Item extends GradedPhoto>({ photos, condition, onRemove }: Props<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const effect = effectOf(photo, condition);
        return (
          <Stack key={`${index} ${photo.url}`} gap="xs" style={styles.tile}>
            <Photo url={photo.url} style={[styles.photo, photo.unusable && styles.unused]} />
            <Inline gap="sm" wrap>
              <Text variant="small">{nameOf(photo)}</Text>
              {photo.condition !== null && <Text variant="label">{photo.condition.toFixed(1)}</Text>}
              {photo.unusable && (
                <Text variant="caption" tone="secondary">
                  Not used
                </Text>
              )}
            </Inline>
            {effect && (
              <Inline gap="xs">
                <Icon name={effect.icon} tone={effect.tone} size={size.iconSmall} />
                <Text variant="caption" tone={effect.tone} style={styles.effect}>
                  {effect.label}
                </Text>
              </Inline>
            )}
            {onRemove && (
              <Touchable
                aria-label={`Remove photo ${index + 1}, ${nameOf(photo)}`}
                onPress={() => onRemove(photo)}
                style={styles.remove}
              >
                <View style={styles.disc}>
                  <Icon name="close" tone="onScrim" size={size.iconSmall} />
                </View>
              </Touchable>
            )}
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, marginHorizontal: -space.xs },
  tile: { width: '50%', paddingHorizontal: space.xs },
  photo: { aspectRatio: ratio.photo },
  unused: { opacity: opacity.disabled },
  effect: { flexShrink: 1 },
  remove: { position: 'absolute', right: space.xs, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
