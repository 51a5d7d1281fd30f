import type { StatsCard, TrendMonth } from '@mls/core/contracts';
import { formatDay, formatMonth, formatPeriod } from '@mls/core/format';
import { FIGURES, formatFigure, isSmallSample, isSnapshot } from '@mls/core/statistics';
import type { Series } from '@/components/charts/geometry';
import type { Colors } from '@/theme';

/** Over a longer trend, the year before is already in the picture. */
const MOST_MONTHS_WITH_YEAR_BEFORE = 18;

export const hasGroupLines = ({ data: { groups = [] } }: StatsCard) =>
  groups.length > 1 && groups.every(({ line }) => line);

export const groupColor = (colors: Colors, place: number) => colors.series[place - 1] ?? colors.accent;

export const hasTrend = ({ data: { trend, metric } }: StatsCard) =>
  metric !== 'priceCutShare' && trend.some(({ figures }) => figures[metric] !== null);

/** A line for each group, or the scope's line with the year before behind it. */
export function trendSeries(card: StatsCard, colors: Colors): Series[] {
  const { metric, trend, groups = [] } = card.data;
  // A rolling window is whole, and so is one day's inventory.
  const isUnfinished = (month?: TrendMonth) =>
    month?.partial && !card.queryParams.rollingMonths && !isSnapshot(metric);
  const pointOf = (value: number | null, count: number, index: number) => ({
    value,
    tentative: isSmallSample(metric, count),
    unfinished: isUnfinished(trend[index]),
  });
  if (hasGroupLines(card)) {
    return groups.map(({ label, line = [] }, place) => ({
      label,
      color: groupColor(colors, place),
      points: line.map(({ value, count }, index) => pointOf(value, count, index)),
    }));
  }
  const main = {
    label: FIGURES[metric].shortLabel,
    color: colors.accent,
    points: trend.map(({ figures, count }, index) => pointOf(figures[metric], count, index)),
  };
  const before = trend.map((month) => ({ value: month.yearAgo, unfinished: isUnfinished(month) }));
  const showsBefore =
    trend.length <= MOST_MONTHS_WITH_YEAR_BEFORE && before.some(({ value }) => value !== null);
  return showsBefore
    ? [main, { label: 'Year before', color: colors.faintText, points: before, faint: true }]
    : [main];
}

/** "Nov 2026", "Dec 2026 to date" or a rolling window's dates. */
export function monthTitle({ queryParams, data }: StatsCard, { key, partial, period }: TrendMonth) {
  if (isSnapshot(data.metric)) return formatDay(period.to);
  if (queryParams.rollingMonths)
    return `${queryParams.rollingMonths} months to ${partial ? formatDay(period.to) : formatMonth(key)}`;
  if (!partial) return formatMonth(key);
  return period.to === data.asOf ? `${formatMonth(key)} to date` : `Part of ${formatMonth(key)}`;
}

/** The chart in words: where each line starts and ends, and its extremes. */
export function describeTrend({ data: { metric, trend } }: StatsCard, series: Series[]) {
  const lines = series.map(({ label, points }) => {
    const values = points.map(({ value }) => value).filter((value) => value !== null);
    if (values.length === 0) return `${label}: no figures.`;
    const [first, last, low, high] = [values[0], values.at(-1), Math.min(...values), Math.max(...values)].map(
      (value) => formatFigure(metric, value ?? null),
    );
    return `${label}: from ${first ?? ''} to ${last ?? ''}, lowest ${low ?? ''}, highest ${high ?? ''}.`;
  });
  const span = formatPeriod({ from: trend[0]?.period.from ?? '', to: trend.at(-1)?.period.to ?? '' });
  return [`${FIGURES[metric].label} by month, ${span}.`, ...lines].join(' ');
}
