/** Position and place names. Unlike the older API, this one geocodes on Android with location denied. */
import { Location, type LocationPermissionResponse } from 'expo-location/next';
import type { DeviceLocator, Geocoder, LocationPermission } from '../core/services';

/** In seconds. */
const POSITION_OPTIONS = { maxCachedAge: 300, timeout: 12 };

function permissionOf({ granted, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const locator: DeviceLocator = {
  permission: () => Location.getForegroundPermissions().then(permissionOf),
  askPermission: () => Location.requestForegroundPermissions().then(permissionOf),
  async position() {
    const position = await Location.getPosition(POSITION_OPTIONS);
    if (!position) throw new Error('The phone has no position');
    return { lat: position.coordinates.latitude, lon: position.coordinates.longitude };
  },
};

export const geocoder: Geocoder = {
  async search(text) {
    const addresses = await Location.geocode(text, { locale: 'en-US' });
    return addresses.map(({ coordinates, city, name, country, isoCountryCode }) => ({
      name: city ?? name ?? text,
      lat: coordinates.latitude,
      lon: coordinates.longitude,
      country,
      countryCode: isoCountryCode,
    }));
  },
};
