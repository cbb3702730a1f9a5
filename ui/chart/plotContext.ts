/** Hands a chart's scales to the marks inside it. */
import { createContext, use } from 'react';
import type { Plot } from '../../core/chart/plot';

export const PlotContext = createContext<Plot | null>(null);

export function usePlot(): Plot {
  const plot = use(PlotContext);
  if (!plot) throw new Error('A mark belongs inside a Chart');
  return plot;
}
