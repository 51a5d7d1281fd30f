import type { ListingCondition } from '@mls/core/contracts';
import { countOf } from '@mls/core/format';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getListingCondition } from '@/api/photos';
import { Button, ErrorNotice, Loading, Notice, Stack, Text } from '@/components/ui';
import { ConditionEvidence, describeBasis } from './ConditionEvidence';
import { GradeScale } from './GradeScale';
import { effectOf, PhotoGrid } from './PhotoGrid';

const POLL_MS = 3000;

const NO_GRADE: Record<ListingCondition['status'], string> = {
  pending: 'Grading this home’s photos…',
  noPhotos: 'This listing has no photos, so its condition is unknown.',
  unavailable: 'Photos can’t be graded just now, so the condition is unknown.',
  scored: 'None of the photos shows the home’s condition.',
  invented: 'This invented listing has no grade.',
};

function Evidence({ status, score, condition, photos }: ListingCondition) {
  const [showAll, setShowAll] = useState(false);
  if (score !== null && !condition) {
    const basis =
      status === 'invented'
        ? 'Invented for the demo: no model graded these drawings'
        : 'No photos are on record for this grade';
    return <GradeScale score={score} basis={basis} />;
  }
  const telling = photos.filter((photo) => effectOf(photo, condition));
  const shown = showAll ? photos : telling;
  return (
    <Stack gap="lg">
      {condition ? (
        <>
          <GradeScale score={condition.score} basis={describeBasis(condition)} />
          <ConditionEvidence condition={condition} />
        </>
      ) : (
        <Notice text={NO_GRADE[status]} />
      )}
      {shown.length > 0 && <PhotoGrid photos={shown} condition={condition} />}
      {photos.length > telling.length && (
        <Button
          kind="secondary"
          compact
          label={showAll ? 'Show fewer photos' : `See how ${countOf(photos.length, 'photo')} scored`}
          onPress={() => setShowAll(!showAll)}
        />
      )}
      {condition && (
        <Text variant="caption" tone="secondary">
          Graded by a model from listing photos, which flatter and hide roofs and systems. This is not an
          inspection.
        </Text>
      )}
    </Stack>
  );
}

/** A listing's grade and the photos behind it. */
export function ListingConditionPanel({ listingKey }: { listingKey: string }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['listingCondition', listingKey],
    queryFn: () => getListingCondition(listingKey),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
  });
  if (data) return <Evidence {...data} />;
  return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Loading label="Loading the condition" />;
}
