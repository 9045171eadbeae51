import { Gauge, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { GlanceSnapshot } from './snapshot';

type Weight = 'medium' | 'bold' | 'heavy';

/**
 * Babel turns this into source text that the widget extension runs. It can use only its arguments
 * and the names of @expo/ui. WidgetKit asks for a placeholder by passing no props.
 */
export function iosWidgetLayout(
  { snapshot }: { snapshot?: GlanceSnapshot },
  { date, widgetFamily }: WidgetEnvironment,
): JSX.Element {
  'widget';
  if (!snapshot) return <Spacer modifiers={[containerBackground('black', 'widget')]} />;

  const GAUGE_SIZE = 58;
  const at = Math.max(date.getTime(), Date.now());
  const localTime = new Date(at - new Date(at).getTimezoneOffset() * 60_000).toISOString();
  const isCurrent = at < snapshot.expiresAt && localTime.slice(0, 10) === snapshot.date;
  const face = isCurrent ? snapshot.current : snapshot.outOfDate;
  const { background, ink, muted } = snapshot.colors;

  const text = (words: string, size: number, weight: Weight, color: string): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.75),
      ]}
    >
      {words}
    </Text>
  );

  // A widget does not draw a gauge's own labels, so the score lies over it.
  const ring = (size: number): JSX.Element => (
    <ZStack modifiers={[frame({ width: size, height: size })]}>
      <Gauge
        value={face.fraction}
        modifiers={[
          gaugeStyle('circularCapacity'),
          tint(face.ringColor),
          scaleEffect(size / GAUGE_SIZE),
        ]}
      />
      {text(face.score, size * 0.33, 'heavy', ink)}
    </ZStack>
  );

  const figures = (size: number): JSX.Element[] =>
    face.figures.map(({ label, value }) => (
      <VStack key={label} alignment="leading" spacing={0}>
        {text(label, 11, 'medium', muted)}
        {text(value, size, 'heavy', ink)}
      </VStack>
    ));

  const heading = text(face.heading.toUpperCase(), 11, 'bold', muted);
  const status = text(face.status, 15, 'bold', face.ringColor);

  const content = (): JSX.Element => {
    if (widgetFamily === 'accessoryInline') return <Text>{face.line}</Text>;
    if (widgetFamily === 'accessoryCircular') return ring(GAUGE_SIZE);
    if (widgetFamily === 'accessoryRectangular') {
      return (
        <VStack alignment="leading" spacing={2}>
          {text(face.line, 15, 'bold', ink)}
          <HStack spacing={14}>{figures(15)}</HStack>
        </VStack>
      );
    }
    if (widgetFamily === 'systemMedium') {
      return (
        <HStack spacing={22}>
          {ring(110)}
          <VStack alignment="leading" spacing={8}>
            {heading}
            {status}
            <HStack spacing={18}>{figures(20)}</HStack>
          </VStack>
        </HStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={8}>
        {heading}
        <HStack spacing={10}>
          {ring(GAUGE_SIZE)}
          <VStack alignment="leading" spacing={4}>
            {figures(15)}
          </VStack>
        </HStack>
        {status}
      </VStack>
    );
  };

  return (
    <ZStack
      modifiers={[
        accessibilityElement('ignore'),
        accessibilityLabel(face.spoken),
        privacySensitive(),
        containerBackground(background, 'widget'),
        widgetURL(snapshot.link),
      ]}
    >
      {content()}
    </ZStack>
  );
}
