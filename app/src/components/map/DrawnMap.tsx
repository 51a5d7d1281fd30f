import type { Point } from '@mls/core/contracts';
import { formatNumber } from '@mls/core/format';
import { movedBy, offsetFrom } from '@mls/core/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Text } from '@/components/ui';
import { radius, size, space, themedStyles, useTheme } from '@/theme';
import { HomePin, Pin } from './Pin';
import { ringsAround } from './rings';
import type { HomeMapProps } from './types';

/** Homes by direction and distance, north up, for where there are no map tiles. */
export function DrawnMap({ label, center, home, pins = [], onMove }: HomeMapProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { reach, rings } = ringsAround(center, pins);
  const middle = { x: width / 2, y: size.map / 2 };
  const perMile = Math.min(middle.x, middle.y) / reach;

  const at = (key: string, point: Point, child: ReactNode) => {
    const { east, north } = offsetFrom(center, point);
    return (
      <View
        key={key}
        style={[styles.spot, { left: middle.x + east * perMile, top: middle.y - north * perMile }]}
      >
        {child}
      </View>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.map}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onMove !== undefined}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onMove?.(
          movedBy(center, {
            east: (locationX - middle.x) / perMile,
            north: (middle.y - locationY) / perMile,
          }),
        )
      }
    >
      {width > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.drawing]}>
          <Svg width={width} height={size.map}>
            <Line x1={0} x2={width} y1={middle.y} y2={middle.y} stroke={colors.border} />
            <Line x1={middle.x} x2={middle.x} y1={0} y2={size.map} stroke={colors.border} />
            {rings.map((miles) => (
              <Circle
                key={miles}
                cx={middle.x}
                cy={middle.y}
                r={miles * perMile}
                fill="none"
                stroke={colors.outline}
              />
            ))}
          </Svg>
          {rings.map((miles) =>
            at(
              `ring ${miles}`,
              movedBy(center, { east: 0, north: -miles }),
              <Text variant="axis" tone="faint" allowFontScaling={false} style={styles.ringLabel}>
                {formatNumber(miles)} mi
              </Text>,
            ),
          )}
          <Text variant="tag" tone="faint" style={styles.north}>
            N ↑
          </Text>
          {pins.map(({ key, point, kind, mark }) => at(key, point, <Pin kind={kind} mark={mark} />))}
          {home && at('home', home, <HomePin />)}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { height: size.map, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.panel },
  drawing: { pointerEvents: 'none' },
  spot: {
    position: 'absolute',
    width: 2 * size.touch,
    height: size.touch,
    marginLeft: -size.touch,
    marginTop: -size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringLabel: { paddingHorizontal: space.xs, backgroundColor: colors.panel },
  north: { position: 'absolute', top: space.sm, right: space.md },
}));
