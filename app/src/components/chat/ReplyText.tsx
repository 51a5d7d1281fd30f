import Markdown, { AstRenderer, renderRules } from '@ronradtke/react-native-markdown-display';
import { getStyle } from '@ronradtke/react-native-markdown-display/dist/lib/view/createRenderer';
import { Text } from 'react-native';
import { Stack } from '@/components/ui';
import { type Colors, radius, size, space, themed, typography } from '@/theme';
import { markdown } from '@/utils/markdown';

/** While a reply streams, each paragraph is drawn on its own, so that new words redraw only the last one. */
export function ReplyText({ text, streaming }: { text: string; streaming?: boolean }) {
  const renderer = useRenderer();
  return (
    <Stack gap="sm">
      {(streaming ? text.split('\n\n') : [text]).map((part, index) => (
        <Markdown key={index} markdownit={markdown} renderer={renderer}>
          {part}
        </Markdown>
      ))}
    </Stack>
  );
}

// Given only styles, the library compiles all of its own anew for every paragraph that it draws.
const useRenderer = themed((colors) => new AstRenderer(renderRules(Text), getStyle(true, stylesOf(colors))));

function stylesOf(colors: Colors) {
  const heading = { ...typography.strong, marginTop: space.sm };
  const listMark = { marginLeft: space.xs, marginRight: space.sm };
  return {
    body: { ...typography.body, color: colors.text, gap: space.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    // Each weight is a font of its own, which must not be made bold again.
    strong: { fontFamily: typography.label.fontFamily, fontWeight: 'normal' },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    bullet_list: { gap: space.xs },
    ordered_list: { gap: space.sm },
    bullet_list_icon: listMark,
    ordered_list_icon: listMark,
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: space.md,
      borderLeftWidth: size.thickLine,
      borderColor: colors.accent,
      backgroundColor: colors.transparent,
    },
    code_inline: { ...typography.row, padding: 0, borderWidth: 0, backgroundColor: colors.raised },
    hr: { backgroundColor: colors.border },
    table: { ...typography.small, borderColor: colors.border, borderRadius: radius.control },
    tr: { borderColor: colors.border },
    th: { ...typography.label, padding: space.sm },
    td: { padding: space.sm },
  } as const;
}
