import type { AddressCandidate } from '@mls/core/contracts';
import { escapeMarkdown } from '@mls/core/format';
import { MarkdownIt } from '@ronradtke/react-native-markdown-display';

/** A reply may quote a listing's remarks, which must not load a picture or link anywhere. */
export const markdown = new MarkdownIt().disable(['image', 'link', 'autolink', 'reference', 'fence', 'code']);

const BLOCK_ENDS: Record<string, string> = {
  paragraph_close: '\n\n',
  heading_close: '\n',
  bullet_list_close: '\n',
  ordered_list_close: '\n',
  th_close: '\t',
  td_close: '\t',
  tr_close: '\n',
  table_close: '\n',
};

/** A reply as it should be pasted into a text or an email, without its marks. */
export function plainText(reply: string) {
  const pieces = markdown.parse(reply, {}).map(({ type, children, info, hidden }) => {
    if (children)
      return children.map((child) => (child.type.endsWith('break') ? '\n' : child.content)).join('');
    if (type === 'list_item_open') return info ? `${info}. ` : '• ';
    // The paragraphs of a tight list are hidden ones.
    return hidden && type === 'paragraph_close' ? '\n' : (BLOCK_ENDS[type] ?? '');
  });
  return pieces.join('').trim();
}

/** A reply's words before and after its numbered list of candidates, for where those are drawn as buttons. */
export function aroundListed(reply: string, candidates: AddressCandidate[]) {
  const list = candidates.map(({ label }, index) => `${index + 1}. ${escapeMarkdown(label)}`).join('\n');
  const start = list === '' ? -1 : reply.indexOf(list);
  if (start === -1) return { before: reply, after: '' };
  return { before: reply.slice(0, start).trim(), after: reply.slice(start + list.length).trim() };
}
