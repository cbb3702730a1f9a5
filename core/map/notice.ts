/** The one banner over the map, for being offline or for whatever has failed. */
import { NO_CONNECTION, UNAVAILABLE } from '../freshness';

interface MapTrouble {
  isOnline: boolean;
  /** The names of the terrain and the layers that could not load. */
  failed: string[];
  /** About the age of the weather that is drawn. */
  warning: string | null;
}

export function mapNotice({ isOnline, failed, warning }: MapTrouble): string | null {
  if (failed.length === 0) return warning;
  return isOnline ? `${failed.join(', ')}: ${UNAVAILABLE}` : (warning ?? NO_CONNECTION);
}
