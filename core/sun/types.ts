import type { IsoDate } from '../time';

export interface UvHour {
  time: number;
  index: number;
}

/** A date's sun, moon and UV. A time is null when the sun does not cross that height. */
export interface AstroDay {
  placeId: string;
  date: IsoDate;
  sunrise: number | null;
  /** In the far north it can fall after midnight, on the next date. So can dusk. */
  sunset: number | null;
  civilDawn: number | null;
  civilDusk: number | null;
  /** Set when the sun neither rises nor sets. */
  sunAllDay: 'up' | 'down' | null;
  /** 0 is new, 0.5 is full and 1 is new again. */
  moonPhase: number;
  /** The lit share of the moon's face, in percent. */
  illumination: number;
  /** Empty without the EPA's forecast. By evening that can already be tomorrow's. */
  uvHourly: UvHour[];
}
