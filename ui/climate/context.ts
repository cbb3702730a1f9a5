/** Puts the station's history, and how to speak of it and color it, in reach of every card. */
import { createContext, use } from 'react';
import type { Measure } from '../../core/climate/summary';
import { QUANTITY_OF, valueText, type Voice } from '../../core/climate/words/phrases';
import { QUANTITIES } from '../../core/quantities';
import type { SlicedWork } from '../../core/slices';
import { useSliced, type KeyedHistory } from '../../state/climate';
import { useUnits } from '../../state/userData';
import { useTheme } from '../../theme';

export const HistoryContext = createContext<KeyedHistory | null>(null);

export function useClimate() {
  const history = use(HistoryContext);
  if (!history) throw new Error('A climate card needs a history around it');
  const units = useUnits();
  const { look, colors } = useTheme();
  const voice: Voice = { units, normals: history.normals };
  const text = (measure: Measure, value: number | null = null) => valueText(measure, value, units);
  return {
    history,
    units,
    voice,
    colors,
    text,
    rangeText: (low?: number | null, high?: number | null) =>
      `${text('low', low)} / ${text('high', high)}`,
    ink: (measure: Measure) => QUANTITIES[QUANTITY_OF[measure]].color[look],
  };
}

/** Works out a section's figures in slices. The arguments are plain data, as they go in the key. */
export function useFigures<Args extends unknown[], T extends object>(
  name: string,
  work: (history: KeyedHistory, ...args: Args) => SlicedWork<T>,
  ...args: Args
): T | null {
  const { history } = useClimate();
  return useSliced([...history.key, name, args], () => work(history, ...args));
}
