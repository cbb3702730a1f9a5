/**
 * What the app hands to its widgets: finished strings, for each place and each hour ahead. iOS keeps
 * them in a property list, so nothing here may be null or undefined.
 */
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Sky, skyTone } from '../forecast/condition';
import type { Size } from '../map/camera';
import type { Camera, ScreenPoint } from '../map/scene';
import type { Look, Units } from '../quantities';
import type { Reading } from './readings';

/** The two Lock Screen widgets are sizes of Now. */
export const WIDGET_KINDS = ['Now', 'RainSoon', 'StateMap', 'NerdBoard'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export const ASK_TO_OPEN = 'Open Plainair to get the weather';
export const FOLLOW_ACTIVE_PLACE = 'Active place';

/** In points. WidgetKit drops a picture that is much larger than its widget. */
export const MAP_PICTURE = { width: 300, height: 250 };

export interface NowFace {
  temp: string;
  condition: string;
  sentence: string;
  /** "H 74°" and "L 55°". At night there is no high. */
  range: string[];
  sky?: Sky;
  isNight: boolean;
  tone: ReturnType<typeof skyTone>;
  /** The stamp, cut to fit the Lock Screen's circle. */
  since: string;
}

export interface RainFace {
  line: string;
  /** In place of a line that counts minutes, for a widget that is redrawn too seldom to count. */
  clockLine?: string;
  /** Heights, from 0 to 100. */
  bars: number[];
  /** The first bar's time, what the bars measure, and the last one's time. */
  axis: string[];
}

interface MapFace {
  state: string;
  /** The address of a picture of MAP_PICTURE's size, and where in it the place lies. */
  picture: Record<Look, string>;
  pin?: ScreenPoint;
  credits: string[];
  needsMapboxLogo: boolean;
}

export interface BoardFace {
  /** One for each of READINGS, in that order. */
  figures: string[];
}

export interface CardHeading {
  id: string;
  name: string;
  /** When the data is from. Empty while that goes without saying. */
  stamp: string;
}

interface Faces {
  Now: NowFace;
  RainSoon: RainFace;
  StateMap: MapFace;
  NerdBoard: BoardFace;
}

export type Card<Kind extends WidgetKind> = CardHeading & Faces[Kind];

/** Each entry shows from its time until the next one's, and the last stays. */
export type Timeline<T> = { from: number; shown: T }[];

/** All that one kind of widget needs. A place with no data has no card. */
export type WidgetFeed<Kind extends WidgetKind = WidgetKind> = {
  [K in Kind]: {
    kind: K;
    places: { id: string; name: string }[];
    activeId: string;
    appearance: Look | 'system';
    units: Units;
    readings: Reading[];
    timeline: Timeline<Card<K>[]>;
  };
}[Kind];

/** A widget on the Home Screen. With no place of its own it follows the active one. */
export interface PlacedWidget {
  kind: WidgetKind;
  placeId: string | null;
}

/** One platform's widgets. */
export interface WidgetSurface {
  /** Writes to the store that the widgets read, and has them redrawn. */
  publish(feed: WidgetFeed): Promise<void>;
  /** Null where the platform cannot tell. */
  placed(): Promise<PlacedWidget[] | null>;
  /** The color behind the map, which its picture must match. */
  grounds: Record<Look, string>;
  /** The address of a folder that the widgets can read. */
  pictureFolder: string;
}

export interface MapShot extends Size, Omit<Camera, 'center'> {
  style: StyleSpecification;
  center: [lon: number, lat: number];
}
