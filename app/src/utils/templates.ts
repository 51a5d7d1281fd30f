import { findBlank, QUICK_ACTIONS } from '@mls/core/quick-actions';

const BLANKS = QUICK_ACTIONS.flatMap(({ template }) => {
  const blank = findBlank(template);
  return blank ? [template.slice(blank.start, blank.end)] : [];
});

/** Where a template's blank is still to be typed over. An agent's own brackets are not one. */
export function unfilledBlank(text: string) {
  const blank = BLANKS.find((candidate) => text.includes(candidate));
  return blank === undefined ? null : { start: text.indexOf(blank), end: text.indexOf(blank) + blank.length };
}

/** Whether a template can take this draft's place without losing the agent's words. */
export const isReplaceable = (text: string) =>
  text.trim() === '' || QUICK_ACTIONS.some(({ template }) => template === text);
