import type { StatsCard, StatsQuery } from '@mls/core/contracts';
import { escapeMarkdown } from '@mls/core/format';
import { buildStats, statsHeadline, statsReply } from '@mls/core/statistics';
import type { Answerer } from '../assistant/answer';
import type { Mls } from '../listings/mls';
import { nameScope, openMarket } from './scope';

async function measureMarket(mls: Mls, query: StatsQuery) {
  const market = await openMarket(mls, query.criteria);
  const scope = await nameScope(mls, query.criteria);
  const data = buildStats(market, query, { today: mls.today, scope, invented: mls.row.invented });
  const card: StatsCard = {
    type: 'stats',
    queryParams: query,
    resultIds: [],
    total: data.counts[data.metric],
    summary: statsHeadline(data),
    dataDate: mls.dataDate,
    data,
  };
  return { card, isEmpty: market.records.length === 0 };
}

export const statsCard = async (mls: Mls, query: StatsQuery) => (await measureMarket(mls, query)).card;

/** The figures of a stats card, for reports and reviews. */
export const marketStats = async (mls: Mls, query: Omit<StatsQuery, 'kind'>) =>
  (await statsCard(mls, { ...query, kind: 'stats' })).data;

export const answerStats: Answerer<StatsQuery> = async (query, { agent }) => {
  const { card, isEmpty } = await measureMarket(agent.mls, query);
  const { scope, metric, figures, periods, notes } = card.data;
  if (isEmpty) {
    const text = `I found no ${escapeMarkdown(scope)}, sold or for sale. Try a wider area or fewer criteria.`;
    return { outcome: 'noResults', text };
  }
  const isUnknown = figures[metric] === null && periods.every((period) => period.figures[metric] === null);
  // With no sales in a period that the data covers, the card still has the inventory and the months around it.
  if (isUnknown && figures.closedCount !== 0)
    return { outcome: 'noResults', text: [statsHeadline(card.data), ...notes].map(escapeMarkdown).join(' ') };
  return { outcome: 'answered', text: statsReply(card), cards: [card] };
};
