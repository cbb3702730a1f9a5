/** A phone that is in Denver, and a geocoder that knows a few cities that the bundled list cannot. */
import type { DeviceLocator, Geocoder, GeocoderMatch } from '../../core/services';

const DENVER = { lat: 39.742043, lon: -104.991531 };

const CITIES: GeocoderMatch[] = [
  { name: 'London', country: 'United Kingdom', countryCode: 'GB', lat: 51.5074, lon: -0.1278 },
  { name: 'Paris', country: 'France', countryCode: 'FR', lat: 48.8566, lon: 2.3522 },
  { name: 'Berlin', country: 'Germany', countryCode: 'DE', lat: 52.52, lon: 13.405 },
  { name: 'Toronto', country: 'Canada', countryCode: 'CA', lat: 43.6532, lon: -79.3832 },
  { name: 'Vancouver', country: 'Canada', countryCode: 'CA', lat: 49.2827, lon: -123.1207 },
  { name: 'Mexico City', country: 'Mexico', countryCode: 'MX', lat: 19.4326, lon: -99.1332 },
  { name: 'Tokyo', country: 'Japan', countryCode: 'JP', lat: 35.6762, lon: 139.6503 },
  { name: 'Sydney', country: 'Australia', countryCode: 'AU', lat: -33.8688, lon: 151.2093 },
];

export function sampleLocator(isGranted: () => boolean): DeviceLocator {
  const permission = async () => (isGranted() ? 'granted' : 'blocked');
  return { permission, askPermission: permission, position: async () => DENVER };
}

export const sampleGeocoder: Geocoder = {
  search: async (text) =>
    CITIES.filter(({ name }) => text.toLowerCase().startsWith(name.toLowerCase())),
};
