import { fireEvent, render, screen } from '@testing-library/react-native';
import { monthLabels, runsOf } from '@/components/charts/geometry';
import { MonthChart } from '@/components/charts/MonthChart';

const monthsFrom = (year: number, month: number, count: number) =>
  Array.from({ length: count }, (_, index) =>
    new Date(Date.UTC(year, month - 1 + index)).toISOString().slice(0, 7),
  );

test('a line breaks at each missing value, and is dashed into an unfinished month', () => {
  const points = [1, 2, null, 3, null, 4, 5, 6].map((value) => ({ value, unfinished: value === 6 }));
  expect(runsOf(points)).toEqual([
    { start: 0, end: 1, dashed: false },
    { start: 5, end: 6, dashed: false },
    { start: 6, end: 7, dashed: true },
  ]);
});

test.each([
  [monthsFrom(2026, 10, 1), ['Oct ’26']],
  [monthsFrom(2025, 12, 13), ['Jan ’26', 'Apr', 'Jul', 'Oct']],
  [monthsFrom(2022, 1, 60), ['2022', '2023', '2024', '2025', '2026']],
])('month labels fit a phone and name the year (%#)', (months, labels) => {
  expect(monthLabels(months, 5).map(({ text }) => text)).toEqual(labels);
});

test('a touch chooses the nearest month', () => {
  jest.useFakeTimers();
  const onChoose = jest.fn();
  const series = [{ label: 'Price', color: 'orange', points: [3, null, 5, 4].map((value) => ({ value })) }];
  const chart = { months: monthsFrom(2026, 1, 4), ticks: [0, 5], height: 100, chosen: 0 };
  render(
    <MonthChart {...chart} description="Prices" series={series} formatTick={String} onChoose={onChoose} />,
  );
  const plot = screen.getByTestId('plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 190 } });
  expect(onChoose).toHaveBeenCalledWith(2);
  expect(screen.getByLabelText('Prices')).toBeTruthy();
  jest.clearAllTimers();
});
