import type { Competitor } from '@mls/core/contracts';
import { formatMoney, formatNumber, formatSignedMoney, STATUS_LABELS } from '@mls/core/format';
import { orUnknown, Section, UNKNOWN } from '../parts';
import { type Column, type Row, Table } from '../table';
import { addressCell, homeCells } from './comp-grid';
import type { ReportProps } from './wording';

const COLUMNS: Column[] = [
  { title: 'Home' },
  { title: 'Status', width: 62 },
  { title: 'Beds /\nbaths', width: 40 },
  { title: 'Sq ft\nBuilt', width: 40 },
  { title: 'Days\nlisted', width: 34 },
  { title: 'Asking price\nPer sq ft', width: 62, strong: true },
  { title: 'Against your\nlist price', width: 62 },
];

const MEANINGS: Partial<Record<Competitor['status'], string>> = {
  active: 'For sale',
  pending: 'Under contract',
  expired: 'Did not sell',
};

function rowOf(home: Competitor, price: number): Row {
  const { status, listPrice, livingSqft } = home;
  return {
    cells: [
      addressCell(home),
      MEANINGS[status] ?? STATUS_LABELS[status],
      ...homeCells(home),
      orUnknown(home.daysOnMarket, formatNumber),
      [
        orUnknown(listPrice, formatMoney),
        listPrice && livingSqft ? formatMoney(listPrice / livingSqft) : UNKNOWN,
      ],
      orUnknown(listPrice, (asking) => formatSignedMoney(asking - price)),
    ],
  };
}

export function Competition({ report: { competition, recommendation } }: ReportProps) {
  return (
    <Section
      title="The competition"
      lead="Buyers will weigh your home against these. Their prices are only asked, so they do not enter the range."
    >
      <Table columns={COLUMNS} rows={competition.map((home) => rowOf(home, recommendation.price))} />
    </Section>
  );
}
