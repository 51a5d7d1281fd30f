import { ROOM_LABELS } from '@mls/core/condition';
import type { HomeCondition } from '@mls/core/contracts';
import { countOf, formatPercent } from '@mls/core/format';
import { Inline, Notice, Stack, Text } from '@/components/ui';

/** "From 12 photos · high confidence" */
export function describeBasis({ rooms, confidence }: HomeCondition) {
  const photos = rooms.reduce((total, room) => total + room.photos, 0);
  return `From ${countOf(photos, 'photo')} · ${confidence} confidence`;
}

/** How each kind of room entered the score, and what the agent should not overlook. */
export function ConditionEvidence({ condition }: { condition: HomeCondition }) {
  const { rooms, severeDamage, confidence } = condition;
  return (
    <Stack gap="md">
      {severeDamage.length > 0 && (
        <Notice
          tone="error"
          text={`Severe damage seems to show in ${countOf(severeDamage.length, 'photo')}. Look before you rely on the score.`}
        />
      )}
      {confidence === 'low' && (
        <Notice tone="accent" text="Too little of the inside shows for a firm grade." />
      )}
      <Stack gap="sm">
        {rooms.map(({ room, score, photos, weight }) => (
          <Inline key={room} gap="md" accessible>
            <Inline grow wrap gap="sm" justify="space-between">
              <Text variant="small">{ROOM_LABELS[room]}</Text>
              <Text
                variant="caption"
                tone="secondary"
              >{`${countOf(photos, 'photo')} · counts ${formatPercent(weight, 0)}`}</Text>
            </Inline>
            <Text variant="label">{score.toFixed(1)}</Text>
          </Inline>
        ))}
      </Stack>
    </Stack>
  );
}
