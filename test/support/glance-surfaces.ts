import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { isValidElement, type ReactElement } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';
import { androidWidgetSurface } from '@/glance/android-widget';
import { iosWidgetSurface } from '@/glance/ios-widget';
import { iosWidgetLayout } from '@/glance/ios-widget-layout';
import { faceAt, type GlanceSnapshot } from '@/glance/snapshot';
import { watchSurface } from '@/glance/watch';
import { nodeServices } from '../../dev/device/node-services';

/** The iOS layout reads the date in the process's own zone. */
export const LOCAL_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// Babel has made the layout a string. The widget extension runs it with only these names in scope.
const scope = { ...views, ...modifiers, _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsxs, _jsxFileName: '' };
export const runIosLayout = new Function(...Object.keys(scope), `return ${iosWidgetLayout}`)(
  ...Object.values(scope),
);

/** Every piece of text in a layout, in order. */
export function wordsIn(node: unknown): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(wordsIn);
  return isValidElement(node) ? wordsIn(node.props.text ?? node.props.children) : [];
}

/** The real publishers and layouts, over stand-ins for what each system does with them. */
export function standInSurfaces() {
  const sent = { timeline: [], android: null as ReactElement | null, watch: [] as string[] };
  const watchListeners = new Map<string, () => void>();
  const { secrets, now } = nodeServices('');
  let redrawAndroid;

  const surfaces = [
    iosWidgetSurface({ updateTimeline: (timeline) => (sent.timeline = timeline) }, now),
    androidWidgetSurface(
      {
        registerWidgetTaskHandler: (handler) => (redrawAndroid = handler),
        async requestWidgetUpdate({ renderWidget }) {
          sent.android = await renderWidget({ width: 150, height: 150 });
        },
      },
      { secrets, now, timeZone: () => LOCAL_ZONE },
    ),
    watchSurface({
      updateApplicationContext: ({ snapshot }) => sent.watch.push(snapshot),
      watchEvents: { on: (event, listener) => watchListeners.set(event, listener) },
    }),
  ];

  return {
    sent,
    watchListeners,
    publish: (snapshot: GlanceSnapshot) => Promise.all(surfaces.map((send) => send(snapshot))),

    /** The words on each surface, as its system would draw it now. */
    async draw(): Promise<Record<string, string[]>> {
      const { date, props } = sent.timeline.findLast((entry) => entry.date <= now());
      const onIos = (widgetFamily: string) => wordsIn(runIosLayout(props, { date, widgetFamily }));
      const onAndroid = (width: number) =>
        new Promise((renderWidget) =>
          redrawAndroid({ widgetInfo: { width, height: 150 }, renderWidget }),
        );
      const face = faceAt(JSON.parse(sent.watch.at(-1)!), now(), LOCAL_ZONE);
      return {
        small: onIos('systemSmall'),
        medium: onIos('systemMedium'),
        rectangular: onIos('accessoryRectangular').flatMap((line) => line.split(' · ')),
        circular: onIos('accessoryCircular'),
        inline: onIos('accessoryInline').flatMap((line) => line.split(' · ')),
        androidSquare: wordsIn(await onAndroid(150)),
        androidWide: wordsIn(await onAndroid(320)),
        watch: [face.score, face.status, ...face.figures.map(({ value }) => value)],
      };
    },
  };
}
