/** The rows of the Nerd tab. Each only names a route, so the list loads no screen and no data. */
import type { IconName } from '../Icon';

export const NERD_GROUPS = ['Forecast', 'Observed'] as const;

interface NerdTool {
  group: (typeof NERD_GROUPS)[number];
  route: `/nerd/${string}`;
  icon: IconName;
  label: string;
  hint: string;
}

export const NERD_TOOLS: NerdTool[] = [
  {
    group: 'Forecast',
    route: '/nerd/charts',
    icon: 'nerd',
    label: 'Charts',
    hint: 'Every reading for the next 48 hours',
  },
  {
    group: 'Forecast',
    route: '/nerd/notes',
    icon: 'detail',
    label: 'Forecaster notes',
    hint: 'The local office’s reasoning, in full',
  },
  {
    group: 'Forecast',
    route: '/nerd/sun',
    icon: 'sun',
    label: 'Sun, moon & UV',
    hint: 'Sunrise, twilight, phase and UV index',
  },
  {
    group: 'Observed',
    route: '/nerd/stations',
    icon: 'airport',
    label: 'Stations',
    hint: 'Airport METARs and TAFs, decoded',
  },
  {
    group: 'Observed',
    route: '/nerd/scorecard',
    icon: 'score',
    label: 'Scorecard',
    hint: 'How the past week’s forecasts did',
  },
  {
    group: 'Observed',
    route: '/nerd/climate',
    icon: 'calendar',
    label: 'Climate',
    hint: 'Normals, records, trends and any day',
  },
];
