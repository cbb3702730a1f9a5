/** The kinds of day that the sample weather can be asked for. */

export interface Scenario {
  label: string;
  /** By hours from the start: -1 is dry everywhere, 0 is half wet and 1 is wet everywhere. */
  wetness: [hours: number, wetness: number][];
  /** The strongest echo. From 50 dBZ there is thunder. */
  peakDbz: number;
  windMph: number;
  /** Moves a normal daily mean, in °F, to one that suits the scenario. */
  meanTemp(normal: number): number;
}

// prettier-ignore
export const SCENARIOS = {
  fair: {
    label: 'Fair',
    wetness: [[-24, -1.4], [48, -1.4]],
    peakDbz: 35,
    windMph: 6,
    meanTemp: (normal) => normal + 3,
  },
  rainLater: {
    label: 'Rain later',
    wetness: [[-24, -1], [-2, -0.3], [4, -0.24], [8, 0.4], [12, 0.4], [18, -0.8], [48, -1.2]],
    peakDbz: 46,
    windMph: 10,
    meanTemp: (normal) => Math.max(normal, 38 + normal / 3),
  },
  storms: {
    label: 'Storms',
    wetness: [[-24, -0.8], [-2, -0.05], [8, 0.15], [16, -0.7], [48, -0.9]],
    peakDbz: 60,
    windMph: 21,
    meanTemp: (normal) => 54 + normal / 3,
  },
  snow: {
    label: 'Snow',
    wetness: [[-24, -0.8], [-2, 0.1], [5, 0.6], [14, 0.3], [22, -0.9], [48, -1.2]],
    peakDbz: 30,
    windMph: 16,
    meanTemp: (normal) => Math.min(normal, 10 + normal / 5),
  },
  heat: {
    label: 'Heat',
    wetness: [[-24, -1.3], [48, -1.3]],
    peakDbz: 50,
    windMph: 5,
    meanTemp: (normal) => 82 + normal / 6,
  },
} satisfies Record<string, Scenario>;

export type ScenarioId = keyof typeof SCENARIOS;
