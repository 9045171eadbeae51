import clamp from 'lodash/clamp.js';
import type { JSX } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type WidgetInfo,
} from 'react-native-android-widget';
import { FONT, RADIUS } from '@/ui/tokens';
import type { GlanceFace, GlanceSnapshot } from './snapshot';

// These are plain functions, since the library calls them outside React and allows no hooks.

const WIDE_FROM = 280;
/** The sizes below suit a widget this large, and grow with a larger one. */
const DRAWN_FOR = { square: 145, wide: 290, height: 135 };
const RING_RADIUS = 45;

function text(words: string, fontSize: number, fontFamily: string, color: string): JSX.Element {
  return (
    <TextWidget
      text={words}
      maxLines={1}
      allowFontScaling={false}
      style={{ fontSize, fontFamily, color: color as HexColor }}
    />
  );
}

function ringSvg({ fraction, ringColor }: GlanceFace, track: string): string {
  const length = 2 * Math.PI * RING_RADIUS;
  const circle = `circle cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="10"`;
  const arc = `<${circle} stroke="${ringColor}" stroke-linecap="round"
    stroke-dasharray="${length * fraction} ${length}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <${circle} stroke="${track}"/>${fraction > 0 ? arc : ''}</svg>`;
}

export function androidWidgetLayout(
  { colors: { background, ink, muted, track }, link }: GlanceSnapshot,
  face: GlanceFace,
  { width, height }: Pick<WidgetInfo, 'width' | 'height'>,
): JSX.Element {
  const isWide = width >= WIDE_FROM;
  const room = Math.min(width / DRAWN_FOR[isWide ? 'wide' : 'square'], height / DRAWN_FOR.height);
  const size = (square: number, wide = square): number =>
    Math.round((isWide ? wide : square) * clamp(room, 1, 1.4));

  const ringSize = { width: size(54, 92), height: size(54, 92) };
  const heading = text(face.heading.toUpperCase(), size(11), FONT.bold, muted);
  const status = text(face.status, size(13, 15), FONT.bold, face.ringColor);

  const ring = (
    <OverlapWidget style={ringSize}>
      <SvgWidget svg={ringSvg(face, track)} style={ringSize} />
      <FlexWidget style={{ ...ringSize, alignItems: 'center', justifyContent: 'center' }}>
        {text(face.score, size(18, 30), FONT.heavy, ink)}
      </FlexWidget>
    </OverlapWidget>
  );

  const figures = (
    <FlexWidget style={isWide ? { flexDirection: 'row', flexGap: size(14) } : { flexGap: size(3) }}>
      {face.figures.map(({ label, value }) => (
        <FlexWidget key={label}>
          {text(label, size(11), FONT.regular, muted)}
          {text(value, size(13, 16), FONT.heavy, ink)}
        </FlexWidget>
      ))}
    </FlexWidget>
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={face.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.hero,
        backgroundColor: background as HexColor,
      }}
    >
      {isWide ? (
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: size(16) }}>
          {ring}
          <FlexWidget style={{ flexGap: size(6) }}>
            {heading}
            {status}
            {figures}
          </FlexWidget>
        </FlexWidget>
      ) : (
        <FlexWidget style={{ flexGap: size(7) }}>
          {heading}
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: size(8) }}>
            {ring}
            {figures}
          </FlexWidget>
          {status}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
