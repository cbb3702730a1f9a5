import { NativeModules } from 'react-native';

const MODULES =
  'Camera GeoJSONSource Images Location Log MapView Network Offline StaticMap TransformRequest VectorSource';

/** Under Jest, importing MapLibre throws until this has run. */
export function standInForMapLibre() {
  for (const name of MODULES.split(' ')) {
    NativeModules[`MLRN${name}Module`] = new Proxy({}, { get: () => () => ({ remove() {} }) });
  }
}
