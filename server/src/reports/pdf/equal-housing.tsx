import { Path, Svg, Text, View } from '@react-pdf/renderer';
import { color } from './theme';

/** The mark with its words, in points. Custom asks for half an inch, and no smaller than any other logo. */
export const EQUAL_HOUSING = { width: 50, height: 48 };

// In points: a page's layout ignores a drawing's viewBox.
const HOUSE = 'M23 0 0 11.5V17h2.8v17h40.4V17H46v-5.5ZM7.8 14.3 23 6.4l15.2 7.9V29H7.8Z';
const EQUALS = 'M15.5 14.2h15v4.2h-15ZM15.5 21.2h15v4.2h-15Z';

export function EqualHousingLogo() {
  return (
    <View style={{ ...EQUAL_HOUSING, alignItems: 'center', justifyContent: 'space-between' }}>
      <Svg width={46} height={34}>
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
