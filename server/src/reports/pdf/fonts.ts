import { createRequire } from 'node:module';
import { Font } from '@react-pdf/renderer';

export const TYPEFACE = 'Lexend';

const WEIGHTS = { 300: 'Light', 400: 'Regular', 500: 'Medium', 600: 'SemiBold' };

/** Tried in order for each character. The large faces are loaded, in one weight, only for text that needs them. */
const FACES = [
  { family: TYPEFACE, module: 'lexend', weights: [300, 400, 500, 600] },
  { family: 'NotoSans', module: 'noto-sans', weights: [300, 400, 500, 600] },
  { family: 'NotoSansSC', module: 'noto-sans-sc', weights: [400] },
  { family: 'NotoSansKR', module: 'noto-sans-kr', weights: [400] },
] as const;

/** A word may break after a hyphen or slash, and before an ideograph. None is hyphenated. */
const WORD_BREAK = /(?<=[-/])(?=\p{L})|(?=\p{Ideographic})/u;
/** One that is still this long, such as a web address, may break anywhere. */
const LONG_WORD = /\S{19}/u;
const LETTER_BREAK = /(?=\P{M})/u;

const UNPRINTABLE = '?';
const BEYOND_ASCII = /[^ -~]/gu;
const INVISIBLE = /(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}/u;

const { resolve } = createRequire(import.meta.url);

for (const { family, module, weights } of FACES) {
  const fonts = weights.map((fontWeight) => {
    const style = `${fontWeight}${WEIGHTS[fontWeight]}`;
    return { fontWeight, src: resolve(`@expo-google-fonts/${module}/${style}/${family}_${style}.ttf`) };
  });
  Font.register({ family, fonts });
}

Font.registerHyphenationCallback((word) =>
  word
    .split(WORD_BREAK)
    .flatMap((part) => (LONG_WORD.test(part) ? part.split(LETTER_BREAK) : part))
    .map((string) => ({ string, hyphen: null })),
);

async function familyWith(character: string) {
  for (const { family } of FACES) {
    const source = Font.getFont({ fontFamily: family, fontWeight: 400 });
    await source.load();
    if (source.data?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return family;
  }
  return null;
}

const plain = (text: string) =>
  text
    .normalize()
    .replaceAll(/[^\S\n]/g, ' ')
    .replaceAll(INVISIBLE, '');

/**
 * Finds the font families for all the text in `content`. A character that none has would print as
 * overlapping garbage, so it becomes a question mark, or nothing if it is an emoji.
 */
export async function typeset<Content>(content: Content) {
  const json = JSON.stringify(content, (_key, value: unknown) =>
    typeof value === 'string' ? plain(value) : value,
  );
  const needed = new Set<string>([TYPEFACE]);
  const substitutes = new Map<string, string>();
  for (const character of new Set(json.match(BEYOND_ASCII))) {
    const family = await familyWith(character);
    if (family) needed.add(family);
    else substitutes.set(character, EMOJI.test(character) ? '' : UNPRINTABLE);
  }
  return {
    content: JSON.parse(json.replaceAll(BEYOND_ASCII, (each) => substitutes.get(each) ?? each)) as Content,
    fontFamily: FACES.map(({ family }) => family).filter((family) => needed.has(family)),
  };
}
