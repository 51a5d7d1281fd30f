import type { Metric, StatsCard } from '../contracts';
import { escapeMarkdown, formatDay, roundToThousand } from '../format';
import { FIGURES, formatFigure, isSmallSample } from './figures';
import { type Note, sentences } from './notes';
import {
  comparisonSentences,
  groupsSentence,
  leadSentence,
  marketSentence,
  mixSentence,
  trendSentence,
  type Voice,
} from './sentences';

const TO_AGENT: Voice = { quote: escapeMarkdown, figure: formatFigure, stress: (text) => `**${text}**` };

/** Below this, rounding to $1,000 would change the price. */
const LEAST_ROUNDED_PRICE = 20_000;

const TO_CLIENT: Voice = {
  quote: (text) => text,
  figure: (metric, value) =>
    (metric === 'medianPrice' || metric === 'averagePrice') && value !== null && value >= LEAST_ROUNDED_PRICE
      ? formatFigure(metric, roundToThousand(value))
      : formatFigure(metric, value),
  stress: (text) => text,
};

/** What a client asks about next. */
const CLIENT_FIGURES: Metric[] = [
  'medianPrice',
  'medianPricePerSqft',
  'medianDom',
  'saleToList',
  'inventory',
];

const paragraphs = (all: Note[][]) =>
  all
    .map((paragraph) => sentences(paragraph).join(' '))
    .filter(Boolean)
    .join('\n\n');

function story(card: StatsCard, voice: Voice): Note[][] {
  const { data } = card;
  return [
    [groupsSentence(data, voice)],
    [leadSentence(data, voice), ...comparisonSentences(data, voice), trendSentence(card, voice)],
    [mixSentence(data), marketSentence(data, voice)],
  ];
}

/** Markdown: the answer, then what it means. */
export function statsReply(card: StatsCard) {
  const { metric, counts, figures } = card.data;
  const isThin =
    isSmallSample(metric, counts[metric]) || (figures[metric] === null && figures.closedCount === 0);
  return paragraphs([
    ...story(card, TO_AGENT),
    [isThin && 'A wider area or a longer period would give a steadier figure.'],
  ]);
}

/** One plain sentence, for lists and for a model's memory of the thread. */
export const statsHeadline = (data: StatsCard['data']) =>
  leadSentence(data, { ...TO_CLIENT, figure: formatFigure });

/** The reply's words for a client's PDF, which sets the figures apart. */
export const clientStory = (card: StatsCard) =>
  paragraphs(story(card, { ...TO_CLIENT, figure: formatFigure }));

export const clientMarketSentence = (data: StatsCard['data']) => marketSentence(data, TO_CLIENT);

/** Plain text that can be sent to a client as it is. */
export function clientSummary(card: StatsCard) {
  const { metric, figures, counts, notes, invented } = card.data;
  const others = CLIENT_FIGURES.filter(
    (each) => each !== metric && figures[each] !== null && !isSmallSample(each, counts[each]),
  ).map(
    (each) =>
      `• ${each === 'inventory' ? 'For sale now' : FIGURES[each].label}: ${TO_CLIENT.figure(each, figures[each])}`,
  );
  const source = `Source: ${invented ? 'invented demo data' : 'MLS data'} as of ${formatDay(card.dataDate)}.`;
  return paragraphs([...story(card, TO_CLIENT), [others.join('\n')], [...notes, source]]);
}
