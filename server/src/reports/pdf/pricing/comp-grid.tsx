import type { Comp, HomeFacts } from '@mls/core/contracts';
import { countOf, formatDay, formatMiles, formatMoney, formatNumber, formatStreet } from '@mls/core/format';
import { pointOf } from '@mls/core/geo';
import { Text, View } from '@react-pdf/renderer';
import type { Numbered } from '../../content';
import { Badge, dotted, oneLine, orUnknown, Section, UNKNOWN } from '../parts';
import { type Column, type Row, Table } from '../table';
import { type } from '../theme';
import { CompMap } from './map';
import type { ReportProps } from './wording';

const COLUMNS: Column[] = [
  { title: '', width: 15 },
  { title: 'Home' },
  { title: 'Match', width: 22 },
  { title: 'Beds /\nbaths', width: 30 },
  { title: 'Sq ft\nBuilt', width: 30 },
  { title: 'Sold on\nDays listed', width: 53 },
  { title: 'List price', width: 50 },
  { title: 'Sold price\nPer sq ft', width: 50 },
  { title: 'Seller\nconcessions', width: 43 },
  { title: 'Adjusted\nprice', width: 52, strong: true },
];

export const homeCells = ({ beds, bathsTotal, livingSqft, yearBuilt }: HomeFacts): Row['cells'] => [
  `${orUnknown(beds, formatNumber)} / ${orUnknown(bathsTotal, formatNumber)}`,
  [orUnknown(livingSqft, formatNumber), orUnknown(yearBuilt, String)],
];

export const addressCell = (home: Pick<Comp, 'address' | 'mlsNumber' | 'distanceMi'>): [string, string] => [
  oneLine(formatStreet(home)),
  dotted(`MLS# ${home.mlsNumber}`, home.distanceMi !== null && formatMiles(home.distanceMi)),
];

const rowOf = (comp: Numbered<Comp>): Row => ({
  cells: [
    { node: <Badge number={comp.number} /> },
    addressCell(comp),
    String(comp.similarity),
    ...homeCells(comp),
    [formatDay(comp.closeDate), orUnknown(comp.daysOnMarket, (days) => countOf(days, 'day'))],
    orUnknown(comp.listPrice, formatMoney),
    [formatMoney(comp.closePrice), formatMoney(comp.closePrice / comp.livingSqft)],
    orUnknown(comp.concessions, formatMoney),
    formatMoney(comp.adjustedPrice),
  ],
});

function footnoteOf({ report: { compSet, withheld } }: ReportProps) {
  const exact = (price: number | null) => orUnknown(price, formatMoney);
  return [
    `The median adjusted price is ${exact(compSet.suggestedPrice)}. Before rounding, the suggested range is ${exact(compSet.suggestedLow)} to ${exact(compSet.suggestedHigh)}.`,
    withheld > 0 && `It also counts ${countOf(withheld, 'sale')} that the MLS does not allow us to show.`,
    `A dash (${UNKNOWN}) is a figure that the MLS does not record.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function CompGrid({ report }: ReportProps) {
  const { compSet, comps, neighbors } = report;
  const subject = pointOf(compSet.subject);
  const rows = [
    { cells: ['', 'Your home', '', ...homeCells(compSet.subject)], marked: true },
    ...comps.map(rowOf),
  ];
  const grid = (
    <View>
      <Table columns={COLUMNS} rows={rows} />
      <Text style={[type.caption, { marginTop: 6 }]}>{footnoteOf({ report })}</Text>
    </View>
  );
  return (
    <Section
      title="The sales, side by side"
      lead="A match of 100 would be a home just like yours, next door, sold today."
      more={grid}
    >
      {subject && neighbors && <CompMap report={report} subject={subject} />}
    </Section>
  );
}
