import type { Point } from '@mls/core/contracts';
import { formatNumber } from '@mls/core/format';
import { freeSpot, movedBy, offsetFrom, type Spot } from '@mls/core/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Text } from '@/components/ui';
import { radius, size, space, themedStyles, useTheme } from '@/theme';
import { HomePin, Pin } from './Pin';
import { ringsAround } from './rings';
import type { HomeMapProps, MapPin } from './types';

const NUMBERED_SPACING = (size.icon + size.send) / 2;

/** A numbered pin steps aside rather than hide under another, and a line leads back to its true place. */
function spreadOut(pins: MapPin[], spotOf: (point: Point) => Spot, taken: Spot[], width: number) {
  const inset = size.icon / 2;
  const isOnMap = ({ x, y }: Spot) => Math.min(x, y, width - x, size.map - y) >= inset;
  return pins.map((pin) => {
    const place = spotOf(pin.point);
    const shown = pin.mark === undefined ? place : freeSpot(place, taken, NUMBERED_SPACING, isOnMap);
    if (pin.mark !== undefined) taken.push(shown);
    return { ...pin, place, shown };
  });
}

/** Homes by direction and distance, north up, for where there are no map tiles. */
export function DrawnMap({ label, center, home, pins = [], onMove }: HomeMapProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(size.map);
  const { reach, rings } = ringsAround(center, pins);
  const middle = { x: width / 2, y: size.map / 2 };
  const perMile = Math.min(middle.x, middle.y) / reach;
  const spotOf = (point: Point) => {
    const { east, north } = offsetFrom(center, point);
    return { x: middle.x + east * perMile, y: middle.y - north * perMile };
  };
  const pointAt = (x: number, y: number) =>
    movedBy(center, { east: (x - middle.x) / perMile, north: (middle.y - y) / perMile });
  const spread = spreadOut(pins, spotOf, [middle], width);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.map}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onMove !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        onMove?.(pointAt(nativeEvent.locationX, nativeEvent.locationY))
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg width={width} height={size.map}>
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
          {spread.map(({ key, place, shown }) => (
            <Line key={key} x1={place.x} y1={place.y} x2={shown.x} y2={shown.y} stroke={colors.text} />
          ))}
        </Svg>
        {rings.map((miles) => (
          <At key={miles} x={middle.x} y={middle.y + miles * perMile}>
            <Text variant="axis" tone="faint" allowFontScaling={false} style={styles.ringLabel}>
              {formatNumber(miles)} mi
            </Text>
          </At>
        ))}
        <Text variant="tag" tone="faint" style={styles.north}>
          N ↑
        </Text>
        {spread.map(({ key, shown, kind, mark }) => (
          <At key={key} {...shown}>
            <Pin kind={kind} mark={mark} />
          </At>
        ))}
        {home && (
          <At {...spotOf(home)}>
            <HomePin />
          </At>
        )}
      </View>
    </View>
  );
}

function At({ x, y, children }: Spot & { children: ReactNode }) {
  return <View style={[useStyles().centered, { left: x, top: y }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  map: { height: size.map, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.panel },
  drawing: { pointerEvents: 'none' },
  centered: {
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
