/**
 * Registers the layout under each kind. The native build runs this file too, with every package but
 * expo-widgets left empty, so that a widget has something to show before the app's first launch.
 */
import { createWidget } from 'expo-widgets';
import type { WidgetKind } from '../../core/widgets/types';
import { layout } from './layout';
import { emptyProps } from './props';

const widgetOf = (kind: WidgetKind) => createWidget(kind, layout, emptyProps(kind));

export const WIDGETS = {
  Now: widgetOf('Now'),
  RainSoon: widgetOf('RainSoon'),
  StateMap: widgetOf('StateMap'),
  NerdBoard: widgetOf('NerdBoard'),
};
