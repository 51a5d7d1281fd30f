import {
  type Day,
  HomeFacts,
  HomePlace,
  type Listing,
  ListingEvent,
  type Subject,
  SubjectFacts,
} from '@mls/core/contracts';
import type { Home } from '../addresses';
import type { Choices } from './schema';

const FACTS = SubjectFacts.keyof().options;

const UNKNOWN = Object.fromEntries(HomeFacts.keyof().options.map((fact) => [fact, null])) as HomeFacts;

/** A record's facts, without those that no home could have, such as a living area of 1 sq ft. */
function factsOf(listing: Partial<Listing>): SubjectFacts {
  const record = { ...listing, lotSqft: listing.lotSqft && Math.round(listing.lotSqft) };
  const isSound = (fact: keyof SubjectFacts) =>
    record[fact] !== undefined && SubjectFacts.shape[fact].safeParse(record[fact]).success;
  return Object.fromEntries(FACTS.filter(isSound).map((fact) => [fact, record[fact]]));
}

/** The record's facts under the agent's. */
export const knownFacts = (record: Partial<Listing> | null, edits: SubjectFacts = {}) => ({
  ...UNKNOWN,
  belowGradeSqft: record?.belowGradeSqft ?? null,
  propertyCondition: record?.propertyCondition ?? null,
  ...(record && factsOf(record)),
  ...edits,
});

const dateOf = ({ closeDate, listDate }: Listing) => closeDate ?? listDate;

/** Null while its type or living area is unknown: those are asked for, never guessed. */
export function subjectOf(
  home: Home,
  { facts, pin }: Pick<Choices, 'facts' | 'pin'>,
  condition: Pick<Subject, 'conditionScore' | 'conditionSource'>,
  today: Day,
): Subject | null {
  const { record } = home;
  const { propertyType, livingSqft, ...others } = knownFacts(record, facts);
  if (!propertyType || !livingSqft) return null;
  const recorded = record ? factsOf(record) : {};

  return {
    ...HomePlace.parse(home),
    ...pin,
    ...others,
    ...condition,
    propertyType,
    livingSqft,
    placement: pin ? 'agent' : home.placement,
    photoUrl: record?.photoUrls[0] ?? null,
    edited: FACTS.filter((fact) => fact in facts && facts[fact] !== recorded[fact]),
    record: record && { mlsNumber: record.mlsNumber, date: dateOf(record), facts: recorded },
    history: home.history
      .filter((listing) => listing.propertyType !== 'lease' && (dateOf(listing) ?? today) <= today)
      .map((listing) => ListingEvent.parse(listing)),
  };
}
