/** The start of `text` on one line, cut at a word where it is too long. */
export function excerpt(text: string, length: number) {
  const characters = Array.from(text.replaceAll(/\s+/g, ' ').trim());
  if (characters.length <= length) return characters.join('');
  return `${characters.slice(0, length).join('').replace(/ \S*$/, '')}…`;
}
