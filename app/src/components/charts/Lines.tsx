import { memo } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { size, space } from '@/theme';
import { runsOf, type Series } from './geometry';

/** The library adds this much above its plot. */
const HEADROOM = 10;
/** It also lifts its plot by this much, which only as much extra height undoes. */
const LIFT = 11;
const DASHES = [space.xs, space.xs];
const FILL_OPACITY = 0.22;

interface Props {
  series: Series[];
  width: number;
  height: number;
  /** Where the first point is, and how far apart the points are. */
  start: number;
  spacing: number;
  /** A value's distance above the plot's foot. */
  heightOf: (value: number) => number;
}

/** The lines alone. Each unbroken run is a data set of its own, because the library bridges some gaps. */
export const Lines = memo(function Lines({ series, width, height, start, spacing, heightOf }: Props) {
  const isAlone = series.filter(({ faint }) => !faint).length === 1;
  const dataSet = [...series].reverse().flatMap(({ points, color, faint }) => {
    const runs = runsOf(points);
    const isWhole = points.every(({ value }) => value !== null);
    const data = points.map(({ value }) => ({ value: value === null ? 0 : heightOf(value) }));
    const fill = {
      data,
      color: 'transparent',
      areaChart: true,
      startFillColor: color,
      endFillColor: color,
      startOpacity: FILL_OPACITY,
      endOpacity: 0,
    };
    const strokes = runs.map((run) => ({
      data,
      color,
      startIndex: run.start,
      endIndex: run.end,
      thickness: faint ? size.line : size.thickLine,
      strokeDashArray: run.dashed ? DASHES : undefined,
    }));
    return isAlone && !faint && isWhole && runs.length > 0 ? [fill, ...strokes] : strokes;
  });
  if (dataSet.length === 0) return null;
  return (
    <View style={{ position: 'absolute', top: -HEADROOM }}>
      <LineChart
        dataSet={dataSet}
        width={width}
        height={height}
        maxValue={height}
        initialSpacing={start}
        spacing={spacing}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={LIFT}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
});
