import { formatMoney } from '@mls/core/format';
import { netSheetAt } from '@mls/core/report';
import { Text } from '@react-pdf/renderer';
import { Section } from '../parts';
import { type Column, type Row, Table } from '../table';
import { type } from '../theme';
import type { ReportProps } from './wording';

const COLUMNS: Column[] = [
  { title: '' },
  { title: 'Low end of the range', width: 92 },
  { title: 'Recommended price', width: 92, strong: true },
  { title: 'High end of the range', width: 92 },
];

export function NetSheet({ report: { recommendation, options } }: ReportProps) {
  const at = (price: number) => netSheetAt(price, options.netSheet ?? {});
  const advised = at(recommendation.price);
  const sheets = [at(recommendation.low), advised, at(recommendation.high)];
  const rows: Row[] = [
    { cells: ['Sale price', ...sheets.map(({ salePrice }) => formatMoney(salePrice))] },
    ...advised.costs.map(({ label, unit, entered }, line) => ({
      cells: [
        unit === 'percent' ? `${label}, ${entered}%` : label,
        ...sheets.map(({ costs }) => formatMoney(-(costs[line]?.amount ?? 0))),
      ],
    })),
    { cells: ['Estimated net proceeds', ...sheets.map(({ net }) => formatMoney(net))], marked: true },
  ];
  return (
    <Section title="What you could take home">
      <Table columns={COLUMNS} rows={rows} text={type.body} roomy />
      <Text style={[type.caption, { marginTop: 6 }]}>
        {sheets.some(({ net }) => net < 0)
          ? 'A negative result is money that you would bring to closing. '
          : ''}
        These are your agent’s entries, and costs that are not listed are not counted. Your closing statement
        will differ. Brokerage fees are not set by law and are fully negotiable.
      </Text>
    </Section>
  );
}
