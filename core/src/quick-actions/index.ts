export interface QuickAction {
  id: 'search' | 'comps' | 'stats' | 'myListings' | 'agents' | 'offices';
  label: string;
  /** What the chip puts in the composer. The agent types over the part in [brackets], if there is one. */
  template: string;
}

export const QUICK_ACTIONS: readonly QuickAction[] = [
  { id: 'search', label: 'Search listings', template: 'Find 3-bed homes under $500,000 in [city or ZIP]' },
  { id: 'comps', label: 'Pull comps', template: 'Pull comps for [address]' },
  { id: 'stats', label: 'Market stats', template: 'Market stats for the last 12 months in [city or ZIP]' },
  { id: 'myListings', label: 'My listings', template: 'Show my active listings' },
  { id: 'agents', label: 'Agent research', template: 'Top agents by volume this year in [city or ZIP]' },
  { id: 'offices', label: 'Office research', template: 'Top offices by volume this year in [city or ZIP]' },
];

/** Where a template's blank lies, brackets included, so that the composer can select it. */
export function findBlank(template: string) {
  const start = template.indexOf('[');
  const end = template.indexOf(']', start) + 1;
  return start >= 0 && end > 0 ? { start, end } : null;
}
