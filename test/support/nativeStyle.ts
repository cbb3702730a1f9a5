/** Checks a scene against the style specification's own record of what MapLibre Native supports. */
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import specification from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';
import { BASE_STYLE } from '../../core/map/baseStyle';
import type { Scene } from '../../core/map/scene';

/** The native libraries that `@maplibre/maplibre-react-native` wraps. */
const SDKS = { ios: '6.31', android: '13.6' };
const BASIC = 'basic functionality';

type Entries = Record<string, { 'sdk-support'?: Record<string, Record<string, string>> }>;
const reference = specification as unknown as Record<string, Entries>;
const operators = specification.expression_name.values as Entries;

/** In place of a version, a feature that is missing has a link to its issue. */
const supports = (entry: Entries[string] | undefined, feature = BASIC) =>
  Object.entries(SDKS).every(([sdk, ours]) => {
    const since = entry?.['sdk-support']?.[feature]?.[sdk] ?? '';
    return /^\d/.test(since) && since.localeCompare(`${ours}.0`, 'en', { numeric: true }) <= 0;
  });

function operatorsIn(value: unknown): string[] {
  if (!Array.isArray(value) || typeof value[0] !== 'string') return [];
  return [value[0], ...value.slice(value[0] === 'interpolate' ? 2 : 1).flatMap(operatorsIn)];
}

/** Whatever is invalid in the scene, or would not draw on a phone. Empty when all is well. */
export function nativeStyleFaults({ sources, layers }: Scene): string[] {
  const declared = sources.map(({ id, ...source }) => [id, { type: 'geojson', ...source }]);
  const style = { ...BASE_STYLE, sources: Object.fromEntries(declared), layers };
  const faults = validateStyleMin(style).map(({ message }) => message);
  for (const layer of layers) {
    const need = (isSupported: boolean, what: string) => {
      if (!isSupported) faults.push(`${layer.id}: ${what} is not supported natively`);
    };
    const used = operatorsIn('filter' in layer && layer.filter);
    for (const group of ['paint', 'layout'] as const) {
      for (const [name, value] of Object.entries(layer[group] ?? {})) {
        const feature = operatorsIn(value).includes('get') ? 'data-driven styling' : BASIC;
        need(supports(reference[`${group}_${layer.type}`]?.[name], feature), name);
        used.push(...operatorsIn(value));
      }
    }
    for (const name of new Set(used)) need(supports(operators[name]), name);
  }
  return faults;
}
