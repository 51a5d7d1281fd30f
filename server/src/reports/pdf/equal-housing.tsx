import { Path, Svg, Text, View } from '@react-pdf/renderer';
import { color } from './theme';

/** The mark with its words, in points. Custom asks for half an inch, and no smaller than any other logo. */
export const EQUAL_HOUSING = { width: 50, height: 48 };

const HOUSE = 'M50 0 0 25v12h6v37h88V37h6V25ZM17 31l33-17 33 17v32H17Z';
const EQUALS = 'M34 31h32v9H34Zm0 15h32v9H34Z';

export function EqualHousingLogo() {
  return (
    <View style={{ ...EQUAL_HOUSING, alignItems: 'center', justifyContent: 'space-between' }}>
      <Svg viewBox="0 0 100 74" width={46} height={34}>
        <Path d={HOUSE} fill={color.ink} fillRule="evenodd" />
        <Path d={EQUALS} fill={color.ink} />
      </Svg>
      <Text
        style={{ fontSize: 5.2, lineHeight: 1.15, fontWeight: 600, color: color.ink, textAlign: 'center' }}
      >
        {'EQUAL HOUSING\nOPPORTUNITY'}
      </Text>
    </View>
  );
}
