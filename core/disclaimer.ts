/** The app is no warning source, and names those that are. */
import type { Link } from './credits';

export const DISCLAIMER =
  'Plainair is not an official warning source and sends no alerts. Its data may be delayed or missing. For warnings, follow official channels.';

export const WARNING_CHANNELS: Link[] = [
  { name: 'weather.gov', hint: 'Watches and warnings', url: 'https://www.weather.gov/alerts' },
  {
    name: 'NOAA Weather Radio',
    hint: 'Round-the-clock broadcasts',
    url: 'https://www.weather.gov/nwr',
  },
  { name: 'Emergency alerts', hint: 'Get them on your phone', url: 'https://www.ready.gov/alerts' },
];
