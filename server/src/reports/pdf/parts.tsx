import { Image, Path, type Styles, Svg, Text, View } from '@react-pdf/renderer';
import { type ReactNode, useContext } from 'react';
import { TYPEFACE } from './fonts';
import { Materials } from './materials';
import { color, page, type } from './theme';

export type Style = Styles[string];

export const UNKNOWN = '–';

export const SECTION_GAP = 24;
const HEADING_GAP = 12;
/** A title of more characters is set smaller. */
const LONG_TITLE = 40;

export const oneLine = (text: string) => text.replaceAll(/\s+/g, ' ').trim();

/** "a · b · c", leaving out what is empty. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  oneLine(parts.filter(Boolean).join(' · '));

export const orUnknown = <Value,>(value: Value | null, format: (value: Value) => string) =>
  value === null ? UNKNOWN : format(value);

/** Children side by side, never split between pages. */
export function Inline({ gap, style, children }: { gap?: number; style?: Style; children: ReactNode }) {
  return (
    <View wrap={false} style={{ flexDirection: 'row', gap, ...style }}>
      {children}
    </View>
  );
}

export function Title({ text }: { text: string }) {
  return <Text style={text.length > LONG_TITLE ? type.heading : type.title}>{oneLine(text)}</Text>;
}

interface SectionProps {
  title: string;
  lead?: string;
  /** Lets the section run on to later pages, once this many points of it stand under its heading. */
  splitAfter?: number;
  children: ReactNode;
}

export function Section({ title, lead, splitAfter, children }: SectionProps) {
  const heading = (
    <View
      wrap={false}
      minPresenceAhead={splitAfter}
      style={{ marginBottom: splitAfter ? HEADING_GAP - SECTION_GAP : HEADING_GAP }}
    >
      <Text style={type.heading}>{title}</Text>
      {lead !== undefined && <Text style={[type.lead, { marginTop: 3 }]}>{lead}</Text>}
    </View>
  );
  // `minPresenceAhead` works only among siblings that have a break before them, so these get no wrapper.
  if (splitAfter)
    return (
      <>
        {heading}
        <View>{children}</View>
      </>
    );
  return (
    <View wrap={false}>
      {heading}
      {children}
    </View>
  );
}

export interface FigureProps {
  figure: string;
  label?: string;
  text: string;
}

/** Figures in equal columns, each under a rule and over its explanation. */
export function Figures({ items, rule = color.outline }: { items: FigureProps[]; rule?: string }) {
  return (
    <Inline gap={16}>
      {items.map(({ figure, label, text }) => (
        <View key={label ?? text} style={{ flex: 1, paddingTop: 7, borderTopWidth: 1, borderTopColor: rule }}>
          <Text style={type.figure}>{figure}</Text>
          {label !== undefined && <Text style={type.label}>{label}</Text>}
          <Text style={label === undefined ? [type.body, { marginTop: 2 }] : type.caption}>{text}</Text>
        </View>
      ))}
    </Inline>
  );
}

export function usePicture(url: string | null | undefined) {
  const bytes = useContext(Materials).pictures.get(url ?? '');
  return bytes && Buffer.from(bytes);
}

export function useHasPictures(homes: { photoUrl: string | null }[]) {
  const { pictures } = useContext(Materials);
  return homes.some(({ photoUrl }) => pictures.has(photoUrl ?? ''));
}

/** A photo cropped to its box, or a drawn house where there is none. */
export function Photo({ url, width }: { url: string | null; width: number }) {
  const picture = usePicture(url);
  const box = { width, height: (2 * width) / 3, borderRadius: page.radius };
  if (picture) return <Image src={picture} cache={false} style={{ ...box, objectFit: 'cover' }} />;
  return (
    <View style={{ ...box, backgroundColor: color.panel, alignItems: 'center', justifyContent: 'center' }}>
      <Svg viewBox="0 0 28 24" width={28} height={24}>
        <Path
          d="M1 13 14 2l13 11M5 10v13h18V10M11 23v-8h6v8"
          stroke={color.outline}
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

/** The number that a comp has on the map, in the grid and beside its photo. */
export function Badge({ number }: { number: number }) {
  return (
    <View
      style={{
        width: 13,
        height: 13,
        borderRadius: 6.5,
        backgroundColor: color.ink,
        justifyContent: 'center',
      }}
    >
      <Text style={{ fontSize: 7, fontWeight: 500, color: color.paper, textAlign: 'center' }}>{number}</Text>
    </View>
  );
}

interface ChartTextProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  fill?: string;
  weight?: number;
  size?: number;
  children: string;
}

/** Text in a drawing, centered on `y`. */
export function ChartText({
  x,
  y,
  anchor = 'middle',
  fill = color.muted,
  weight = 400,
  size = 7,
  children,
}: ChartTextProps) {
  const font = { fontFamily: TYPEFACE, fontSize: size, fontWeight: weight };
  return (
    <Text x={x} y={y} fill={fill} textAnchor={anchor} dominantBaseline="middle" style={font}>
      {children}
    </Text>
  );
}

export function Legend({
  keys,
}: {
  keys: { label: string; fill: string; stroke?: string; square?: boolean }[];
}) {
  return (
    <Inline gap={14} style={{ justifyContent: 'flex-end', marginTop: 4 }}>
      {keys.map(({ label, fill, stroke = fill, square }) => (
        <Inline key={label} gap={4} style={{ alignItems: 'center' }}>
          <View
            style={{
              width: 6,
              height: 6,
              borderRadius: square ? 1 : 3,
              backgroundColor: fill,
              borderWidth: 0.8,
              borderColor: stroke,
            }}
          />
          <Text style={type.caption}>{label}</Text>
        </Inline>
      ))}
    </Inline>
  );
}
