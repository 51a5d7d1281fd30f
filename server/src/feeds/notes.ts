import { formatNumber } from '@mls/core/format';

/** Where progress and warnings go. */
export type Say = (line: string) => void;

const EXAMPLES = 5;
const LONGEST_QUOTE = 60;

/** Text from a file or a feed, safe to print: it cannot send control codes to a terminal. */
export const quoted = (text: string) =>
  JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

/** Gathers warnings, so that one which holds for thousands of rows is one line. */
export class Warnings {
  private readonly byText = new Map<string, { count: number; examples: string[] }>();

  add(text: string, where: string) {
    const entry = this.byText.get(text) ?? { count: 0, examples: [] };
    if (entry.count++ < EXAMPLES) entry.examples.push(where);
    this.byText.set(text, entry);
  }

  tell(say: Say) {
    for (const [text, { count, examples }] of this.byText) {
      const more = count > EXAMPLES ? ` and ${formatNumber(count - EXAMPLES)} more` : '';
      say(`Warning: ${text}: ${examples.join(', ')}${more}.`);
    }
  }
}
