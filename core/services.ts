/**
 * Everything the app needs from outside itself. The phone entry hands in the real services and the
 * preview hands in stand-ins; no other code knows which it has.
 */
import type { ComponentType } from 'react';
import type { LatLon } from './geo';
import type { MapViewProps } from './map/scene';
import type { Observable } from './observable';
import type { Look, Units } from './quantities';
import type { MapShot, WidgetSurface } from './widgets/types';

export interface HttpOptions {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export type Fetch = (url: string, options: HttpOptions) => Promise<HttpReply>;

export interface Connectivity {
  /** True until the phone is known to be offline. */
  isOnline(): boolean;
  /** Returns the function that ends the subscription. */
  subscribe(onChange: () => void): () => void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface StoredFile {
  name: string;
  bytes: number;
  modifiedAt: number;
}

/** A flat folder of files that the system may clear. */
export interface FileStore {
  read(name: string): Promise<Uint8Array | null>;
  /** Replaces the file whole, or not at all. */
  write(name: string, content: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<StoredFile[]>;
}

/** "askable" covers never asked and an expired "only this time"; "blocked" needs phone settings. */
export type LocationPermission = 'granted' | 'askable' | 'blocked';

export interface DeviceLocator {
  /** Reads the permission without prompting. */
  permission(): Promise<LocationPermission>;
  askPermission(): Promise<LocationPermission>;
  position(): Promise<LatLon>;
}

export interface GeocoderMatch extends LatLon {
  name: string;
  /** ISO 3166 code. The territories have their own. */
  countryCode: string | null;
  country: string | null;
}

export interface Geocoder {
  search(text: string): Promise<GeocoderMatch[]>;
}

export interface Device {
  appVersion: string;
  /** The units that the phone's locale prefers. */
  localeUnits: Units;
  isLowMemory: boolean;
  openLink(url: string): void;
  openSystemSettings(): void;
  haptic(kind: 'selection' | 'impact'): void;
  /** Gives the app's look to what the system draws: keyboards, menus and the ground behind screens. */
  matchLook(appearance: Look | 'system', pageColor: string): void;
}

export interface WidgetHost {
  /** While this is false, the app does no widget work. */
  isOn: Observable<boolean>;
  /** Loads the platform's widget code. */
  surface(): Promise<WidgetSurface>;
  /** Asks the system to run the background task from now on. */
  scheduleRefills(): Promise<void>;
  canSnapMap(): boolean;
  /** Gives a PNG as a data URL. */
  snapMap(shot: MapShot): Promise<string>;
  /** Puts such a PNG where widgets can read it, in place of any of that name, and gives its address. */
  keepPicture(name: string, png: string): Promise<string>;
}

/** What works with no screen mounted. */
export interface DataServices {
  fetch: Fetch;
  /** Epoch milliseconds, as is every instant in the app. */
  now(): number;
  connectivity: Connectivity;
  store: KeyValueStore;
  files: FileStore;
  device: Device;
  /** Null when the build has none, and the public Terrain Tiles are used. */
  mapboxToken: string | null;
}

/** All that the background task is given. The device's location is not among it. */
export interface WidgetServices extends DataServices {
  widgets: WidgetHost;
}

export interface Services extends WidgetServices {
  locator: DeviceLocator;
  geocoder: Geocoder;
  /** Fills its parent with a scene. It may suspend while its renderer loads. */
  MapView: ComponentType<MapViewProps>;
}
