import { formatCondition } from '@mls/core/condition';
import type { AdjustedSale, Comp } from '@mls/core/contracts';
import {
  ADJUSTMENT_LABELS,
  formatMoney,
  formatSignedMoney,
  formatSize,
  formatStreet,
} from '@mls/core/format';
import { Text, View } from '@react-pdf/renderer';
import type { Numbered } from '../../content';
import { Badge, dotted, Inline, oneLine, Photo, Section, type Style } from '../parts';
import { color, ruled, type } from '../theme';
import type { ReportProps } from './wording';

function Entry({ label, amount, style }: { label: string; amount: string; style: Style }) {
  return (
    <Inline style={{ justifyContent: 'space-between' }}>
      <Text style={style}>{label}</Text>
      <Text style={style}>{amount}</Text>
    </Inline>
  );
}

function describeLines({ lines, adjustedPrice }: AdjustedSale) {
  const changes = lines.map(
    ({ kind, amount }) => `${ADJUSTMENT_LABELS[kind].toLowerCase()}\u00a0${formatSignedMoney(amount)}`,
  );
  return `In the cross-check it counts as ${formatMoney(adjustedPrice)}${changes.length > 0 ? `: ${changes.join(', ')}` : ''}.`;
}

function Profile({ comp, checked }: { comp: Numbered<Comp>; checked: AdjustedSale | undefined }) {
  const { closePrice, adjustedPrice, conditionScore, differences } = comp;
  return (
    <Inline gap={14} style={{ ...ruled.above, paddingVertical: 9 }}>
      <Photo url={comp.photoUrl} width={126} />
      <View style={{ flex: 1, gap: 4 }}>
        <Inline gap={14}>
          <View style={{ flex: 1 }}>
            <Inline gap={6} style={{ marginBottom: 1 }}>
              <Badge number={comp.number} />
              <Text style={[type.strong, { flex: 1 }]}>{oneLine(formatStreet(comp))}</Text>
            </Inline>
            <Text style={[type.label, { color: color.accentText }]}>
              {dotted(`Match ${comp.similarity} of 100`, comp.added && 'Chosen by your agent')}
            </Text>
            <Text style={type.body}>
              {dotted(formatSize(comp), conditionScore !== null && formatCondition(conditionScore))}
            </Text>
          </View>
          <View style={{ width: 130 }}>
            <Entry label="Sold for" amount={formatMoney(closePrice)} style={type.body} />
            <Entry
              label="Size adjustment"
              amount={formatSignedMoney(adjustedPrice - closePrice)}
              style={type.body}
            />
            <View style={{ ...ruled.above, borderTopColor: color.outline, marginTop: 1, paddingTop: 1 }}>
              <Entry label="Adjusted price" amount={formatMoney(adjustedPrice)} style={type.label} />
            </View>
          </View>
        </Inline>
        {differences.length > 0 && <Text style={type.cell}>{dotted(...differences)}</Text>}
        {checked && <Text style={type.fine}>{describeLines(checked)}</Text>}
      </View>
    </Inline>
  );
}

export function CompProfiles({ report: { comps, estimate } }: ReportProps) {
  const [first, ...rest] = comps.map((comp) => (
    <Profile
      key={comp.number}
      comp={comp}
      checked={estimate?.comps.find(({ listingKey }) => listingKey === comp.listingKey)}
    />
  ));
  return (
    <Section title="Each sale against your home" more={rest.length > 0 && rest}>
      {first}
    </Section>
  );
}
