import { Text, View } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { Inline, type Style } from './parts';
import { color, ruled, type } from './theme';

export interface Column {
  title: string;
  /** Without a width, the column takes what is left and is set flush left. */
  width?: number;
  strong?: boolean;
}

export interface Row {
  /** Text, a pair of text and a fainter second line, or a drawing. */
  cells: (string | [string, string] | { node: ReactNode })[];
  /** Tinted: the subject, or a total. */
  marked?: boolean;
}

const boxOf = ({ width }: Column): Style =>
  width === undefined ? { flex: 1 } : { width, textAlign: 'right' };

const ROW: Style = { paddingHorizontal: 5, paddingVertical: 2.5, alignItems: 'center' };

function Cell({ column, cell, style }: { column: Column; cell: Row['cells'][number]; style: Style }) {
  if (typeof cell === 'string') return <Text style={[style, boxOf(column)]}>{cell}</Text>;
  if ('node' in cell) return <View style={boxOf(column)}>{cell.node}</View>;
  return (
    <View style={boxOf(column)}>
      <Text style={style}>{cell[0]}</Text>
      {cell[1] !== '' && <Text style={type.fine}>{cell[1]}</Text>}
    </View>
  );
}

export function Table({
  columns,
  rows,
  text = type.cell,
  roomy = false,
}: {
  columns: Column[];
  rows: Row[];
  text?: Style;
  roomy?: boolean;
}) {
  return (
    <View>
      <View fixed>
        <Inline
          gap={4}
          style={{ ...ROW, alignItems: 'flex-end', borderBottomWidth: 1, borderBottomColor: color.ink }}
        >
          {columns.map((column, index) => (
            <Text key={index} style={[type.fine, { fontWeight: 400 }, boxOf(column)]}>
              {column.title}
            </Text>
          ))}
        </Inline>
      </View>
      {rows.map(({ cells, marked }, row) => (
        <Inline
          key={row}
          gap={4}
          style={{
            ...ROW,
            ...(roomy && { paddingVertical: 4 }),
            ...ruled.below,
            ...(marked && { backgroundColor: color.accentSoft }),
          }}
        >
          {columns.map((column, index) => (
            <Cell
              key={index}
              column={column}
              cell={cells[index] ?? ''}
              style={marked || column.strong ? { ...text, fontWeight: 600, color: color.ink } : text}
            />
          ))}
        </Inline>
      ))}
    </View>
  );
}
