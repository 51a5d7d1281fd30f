import type { Criteria, Query } from '@mls/core/contracts';
import { escapeMarkdown, joinWords } from '@mls/core/format';
import { describeCriteria } from '@mls/core/wording';

const quoted = (phrases: string[]) => joinWords(phrases.map((phrase) => `“${escapeMarkdown(phrase)}”`));

/** Takes out the criteria on fields that the MLS's data never fills, which would match nothing or everything. */
export function withoutLacking(
  query: Query,
  lacking: (keyof Criteria)[],
): { query: Query; dropped: string[] } {
  if (!('criteria' in query)) return { query, dropped: [] };
  const entries = Object.entries(query.criteria);
  const isLacking = ([field]: [string, unknown]) => lacking.some((name) => name === field);
  return {
    query: { ...query, criteria: Object.fromEntries(entries.filter((entry) => !isLacking(entry))) },
    dropped: describeCriteria(Object.fromEntries(entries.filter(isLacking))).map(({ text }) => text),
  };
}

/** The sentences that name whatever was asked for and not applied. */
export function caveatsFor(unread: string[], dropped: string[]) {
  const them = (phrases: string[]) => (phrases.length > 1 ? 'them' : 'it');
  return [
    ...(unread.length > 0
      ? [`I could not apply ${quoted(unread)}, so this answer does not account for ${them(unread)}.`]
      : []),
    ...(dropped.length > 0
      ? [`This MLS's data has nothing on ${quoted(dropped)}, so I left ${them(dropped)} out.`]
      : []),
  ];
}
