/** Every widget in every size, from the real iOS layout and what the app has written. */
import { router } from 'expo-router';
import { use, useState } from 'react';
import type { Look } from '../../core/quantities';
import { HOUR_MS } from '../../core/time';
import { FOLLOW_ACTIVE_PLACE, type WidgetKind } from '../../core/widgets/types';
import { useObservable } from '../../state/observable';
import { feeds } from './host';
import { modifierOf, renderWidget, type ViewNode, type WidgetRuntime } from './runtime';
import { SwiftView } from './SwiftView';

/** In points, on a phone that is 390 wide. */
const SIZES = {
  systemSmall: { width: 158, height: 158 },
  systemMedium: { width: 338, height: 158 },
  systemLarge: { width: 338, height: 354 },
  accessoryCircular: { width: 72, height: 72 },
  accessoryRectangular: { width: 160, height: 72 },
};

const PREVIEWS: [label: string, kind: WidgetKind, family: keyof typeof SIZES][] = [
  ['Lock Screen, circular', 'Now', 'accessoryCircular'],
  ['Lock Screen, rectangular', 'Now', 'accessoryRectangular'],
  ['Now, medium', 'Now', 'systemMedium'],
  ['Now, small', 'Now', 'systemSmall'],
  ['Rain soon, small', 'RainSoon', 'systemSmall'],
  ['Rain soon, medium', 'RainSoon', 'systemMedium'],
  ['State map, medium', 'StateMap', 'systemMedium'],
  ['State map, large', 'StateMap', 'systemLarge'],
  ['Nerd board, medium', 'NerdBoard', 'systemMedium'],
  ['Nerd board, small', 'NerdBoard', 'systemSmall'],
];

const HOURS_LATER = { Now: 0, 'In 3 hours': 3, 'In 3 days': 72 };

/** The runtime fills its global object with names such as Text and Image, so it gets a frame's. */
async function loadRuntime(): Promise<WidgetRuntime> {
  const [script, { widgets }] = await Promise.all([
    fetch('/widget-runtime.js').then((reply) => reply.text()),
    fetch('/widget-layouts.json').then((reply) => reply.json()),
  ]);
  const frame = Object.assign(document.createElement('iframe'), { hidden: true });
  const realm = document.body.appendChild(frame).contentWindow as unknown as WidgetRuntime['realm'];
  realm.eval(script);
  return { realm, widgets };
}

const loading = loadRuntime();
const timeIn = (hours: number) => Date.now() + hours * HOUR_MS;
const tap = (node: ViewNode) =>
  router.navigate(modifierOf(node, 'widgetURL')!.url!.replace('plainair:/', ''));

export default function WidgetPreviews() {
  const runtime = use(loading);
  const written = useObservable(feeds);
  const [look, setLook] = useState<Look>('light');
  const [place, setPlace] = useState('');
  const [hours, setHours] = useState(0);
  const places = written.Now?.places ?? [];
  return (
    <>
      <Choice
        label="Phone’s look"
        options={[
          ['Light', 'light'],
          ['Dark', 'dark'],
        ]}
        onChange={setLook}
      />
      <Choice
        label="Widget’s place"
        options={[{ name: FOLLOW_ACTIVE_PLACE, id: '' }, ...places].map(({ name, id }) => [
          name,
          id,
        ])}
        onChange={setPlace}
      />
      <Choice
        label="Seen with no refill"
        options={Object.entries(HOURS_LATER)}
        onChange={setHours}
      />
      <div className={`wallpaper ${look}`}>
        {PREVIEWS.map(([label, kind, family]) => {
          const showing = { kind, family, look, feed: written[kind], options: { place } };
          const node = renderWidget(runtime, { ...showing, time: timeIn(hours) });
          return (
            <figure
              key={label}
              aria-label={label}
              className={`${kind} ${family}`}
              style={SIZES[family]}
              onClick={() => tap(node)}
            >
              <SwiftView node={node} />
            </figure>
          );
        })}
      </div>
    </>
  );
}

function Choice<T>(props: {
  label: string;
  options: [string, NoInfer<T>][];
  onChange(value: T): void;
}) {
  const { label, options, onChange } = props;
  return (
    <label>
      {label}
      <select onChange={({ target }) => onChange(options[target.selectedIndex]![1])}>
        {options.map(([name, value]) => (
          <option key={String(value)}>{name}</option>
        ))}
      </select>
    </label>
  );
}
