import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap, align, justify, grow, style, ...props }: Props) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

/** Children side by side. */
export function Inline({ wrap, align = 'center', style, ...props }: Props & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack {...props} align={align} style={[layout, style]} />;
}
