/** Calls the real iOS widget runtime as the extension does, for the previews and for tests. */
import type { WidgetFamily } from 'expo-widgets';
import type { Look } from '../../core/quantities';
import { shownAt } from '../../core/widgets/timeline';
import type { WidgetFeed, WidgetKind } from '../../core/widgets/types';
import { timelineEntries, type WidgetOptions, type WidgetProps } from '../../targets/ios/props';

/** The fields of the SwiftUI modifiers that our layout uses. */
export interface Modifier extends Partial<Record<NumericField, number>> {
  $type: string;
  weight?: string;
  url?: string;
  style?: { color?: string; colors?: string[] };
}

// prettier-ignore
type NumericField =
  | 'size' | 'limit' | 'factor' | 'width' | 'height' | 'x' | 'y'
  | 'all' | 'vertical' | 'leading' | 'trailing';

export interface ViewNode {
  type: string;
  props: {
    children?: unknown;
    modifiers?: Modifier[];
    text?: string;
    alignment?: string;
    spacing?: number;
    cornerRadius?: number;
    systemName?: string;
    uiImage?: string;
  };
}

export interface WidgetRuntime {
  /** The global object of a fresh realm in which the runtime's script has run. */
  realm: {
    eval(code: string): unknown;
    __expoWidgetLayout: unknown;
    __expoWidgetRender(props: WidgetProps, environment: object): ViewNode;
  };
  widgets: Record<WidgetKind, { layout: string; initialProps: WidgetProps }>;
}

interface Showing {
  kind: WidgetKind;
  family: WidgetFamily;
  feed: WidgetFeed | undefined;
  time: number;
  look: Look;
  options: WidgetOptions;
}

export function renderWidget({ realm, widgets }: WidgetRuntime, showing: Showing): ViewNode {
  const { kind, family, feed, time, look, options } = showing;
  const entries = feed ? timelineEntries(feed) : [];
  const timeline = entries.map(({ date, props }) => ({ from: date.getTime(), shown: props }));
  realm.__expoWidgetLayout = realm.eval(`(${widgets[kind].layout})`);
  return realm.__expoWidgetRender(shownAt(timeline, time) ?? widgets[kind].initialProps, {
    timestamp: time,
    widgetFamily: family,
    colorScheme: look,
    configuration: options,
  });
}

/** Like the extension, this passes over a child that is not a view. */
export const childrenOf = ({ props }: ViewNode) =>
  [props.children].flat().filter((child): child is ViewNode => Object(child) === child);

export const modifierOf = ({ props }: ViewNode, type: string) =>
  props.modifiers?.find(({ $type }) => $type === type);
