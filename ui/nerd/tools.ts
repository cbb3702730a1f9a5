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

export const NERD_TOOLS: NerdTool[] = [];
