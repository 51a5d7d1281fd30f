import { capitalize, escapeMarkdown, formatMoney, formatStreet, joinWords } from '../format';
import { draftDescription, featuresOf } from './description';
import { photoActions } from './photos';
import { standingOf } from './price';
import { byEffect } from './review';
import type { Evidence } from './types';
import { wordActions } from './words';

const ALWAYS = [
  'Confirm the living area, the year built and any HOA fee with the seller.',
  'Add what the fields cannot say, such as updates and their dates.',
  'Keep contact details, access codes and commission out of the public remarks.',
];

const bullets = (lines: string[]) => lines.map((line) => `- ${line}`).join('\n');

/** Only what is true and in the home's favor. */
function talkingPoints(evidence: Evidence) {
  const { listing, rivals } = evidence;
  const { listPrice, originalListPrice, livingSqft } = listing;
  const standing = standingOf(listPrice, evidence);
  const features = featuresOf(listing);
  const dearer = rivals.active - rivals.cheaper;
  return [
    listPrice &&
      livingSqft &&
      `Offered at ${formatMoney(listPrice)}, or ${formatMoney(listPrice / livingSqft)} per sq ft.`,
    standing?.isThin === false && standing.position !== 'above' && `Priced ${standing.phrase}.`,
    listPrice &&
      originalListPrice &&
      listPrice < originalListPrice &&
      `Reduced by ${formatMoney(originalListPrice - listPrice)}.`,
    dearer > rivals.cheaper &&
      `${dearer} of the ${rivals.active} similar homes for sale nearby ask as much or more.`,
    features.length > 0 && `${capitalize(joinWords(features))}.`,
  ].filter((point) => typeof point === 'string');
}

export function writeMarketing(evidence: Evidence) {
  const points = talkingPoints(evidence);
  const fixes = byEffect([...photoActions(evidence), ...wordActions(evidence)]).map(({ text }) => text);
  return [
    `Here is a description of ${escapeMarkdown(formatStreet(evidence.listing))}, from the listing's own facts.`,
    `> ${draftDescription(evidence.listing)}`,
    ...(points.length > 0 ? ['**Talking points**', bullets(points)] : []),
    '**Checklist**',
    bullets([...fixes, ...ALWAYS]),
  ].join('\n\n');
}
