import { useCallback, useState } from 'react';
import { type GestureResponderEvent, type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, size, space, themedStyles, typography } from '@/theme';
import { monthLabels, type Series } from './geometry';
import { Lines } from './Lines';

/** Beyond this many months, a dot on each would hide the line. */
const MOST_DOTTED = 25;
const LABEL_WIDTH = size.header;
const DOT = space.sm - size.line;
const CHOSEN_DOT = space.md - size.line;
/** Larger labels would collide; the readout above the chart grows freely. */
const AXIS_FONT_SCALE = 1.15;

interface Props {
  /** The chart in words, for a screen reader. */
  description: string;
  /** `YYYY-MM`, oldest first. */
  months: string[];
  /** The first is drawn on top. */
  series: Series[];
  /** The gridlines, lowest first. */
  ticks: number[];
  formatTick: (value: number) => string;
  height: number;
  chosen: number;
  onChoose: (index: number) => void;
}

/** Lines by month. A touch or a drag chooses the nearest month. */
export function MonthChart({
  description,
  months,
  series,
  ticks,
  formatTick,
  height,
  chosen,
  onChoose,
}: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const heightOf = useCallback(
    (value: number) => (height * (value - low)) / (high - low),
    [height, low, high],
  );
  const start = months.length > 1 ? space.sm : width / 2;
  const spacing = (width - 2 * start) / Math.max(months.length - 1, 1);
  const xOf = (index: number) => start + index * spacing;
  const choose = ({ nativeEvent }: GestureResponderEvent) => {
    const nearest = Math.round((nativeEvent.locationX - start) / (spacing || width));
    onChoose(Math.min(Math.max(nearest, 0), months.length - 1));
  };

  const dots = [...series].reverse().flatMap(({ label, points, color, faint }) =>
    points.map(({ value, tentative, unfinished }, index) => {
      const isAlone = (points[index - 1]?.value ?? points[index + 1]?.value ?? null) === null;
      const isHollow = Boolean(tentative) || Boolean(unfinished);
      const isShown = index === chosen || isAlone || (!faint && isHollow && months.length <= MOST_DOTTED);
      if (value === null || !isShown) return null;
      const side = index === chosen && !faint ? CHOSEN_DOT : DOT;
      const place = {
        left: xOf(index) - side / 2,
        bottom: heightOf(value) - side / 2,
        width: side,
        height: side,
      };
      return (
        <View
          key={`${label} ${index}`}
          testID="dot"
          style={[styles.dot, place, { borderColor: color }, !isHollow && { backgroundColor: color }]}
        />
      );
    }),
  );

  return (
    <View role="img" accessible aria-label={description} style={styles.chart}>
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.gridline, { bottom: heightOf(tick) }]}>
            <AxisLabel text={formatTick(tick)} style={styles.tick} />
          </View>
        ))}
        {width > 0 && (
          <>
            <View style={[styles.cursor, { left: xOf(chosen) }]} />
            <Lines
              series={series}
              width={width}
              height={height}
              start={start}
              spacing={spacing}
              heightOf={heightOf}
            />
            {dots}
            {monthLabels(months, Math.floor(width / LABEL_WIDTH)).map(({ index, text }) => (
              <AxisLabel
                key={index}
                text={text}
                style={[styles.month, { left: xOf(index) - LABEL_WIDTH / 2 }]}
              />
            ))}
          </>
        )}
        <View
          testID="plot"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={choose}
          onResponderMove={choose}
        />
      </View>
    </View>
  );
}

function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }) {
  return (
    <Text
      variant="axis"
      tone="secondary"
      maxFontSizeMultiplier={AXIS_FONT_SCALE}
      numberOfLines={1}
      style={style}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { paddingLeft: size.chartAxis, paddingTop: space.sm, paddingBottom: space.xl },
  gridline: { position: 'absolute', left: 0, right: 0, height: size.line, backgroundColor: colors.border },
  tick: {
    position: 'absolute',
    left: -size.chartAxis,
    width: size.chartAxis,
    top: -typography.axis.lineHeight / 2,
  },
  month: { position: 'absolute', top: '100%', marginTop: space.sm, width: LABEL_WIDTH, textAlign: 'center' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: size.line, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: size.line,
    backgroundColor: colors.panel,
  },
}));
