/** Where the data comes from. */

export interface Link {
  name: string;
  hint: string;
  url: string;
}

export const WEATHER_CREDITS: Link[] = [
  {
    name: 'National Weather Service',
    hint: 'Forecasts, current conditions, forecaster notes, and the map’s temperature, clouds and wind',
    url: 'https://www.weather.gov/',
  },
  { name: 'NOAA MRMS', hint: 'Radar', url: 'https://www.nssl.noaa.gov/projects/mrms/' },
  {
    name: 'Aviation Weather Center',
    hint: 'Airport reports and forecasts',
    url: 'https://aviationweather.gov/',
  },
  {
    name: 'ACIS',
    hint: 'Climate history and normals, from the NOAA Regional Climate Centers',
    url: 'https://www.rcc-acis.org/',
  },
  {
    name: 'Iowa Environmental Mesonet',
    hint: 'Observed days for the scorecard, and NOAA’s HRRR forecast rain, from Iowa State University',
    url: 'https://mesonet.agron.iastate.edu/',
  },
  { name: 'US EPA', hint: 'UV index', url: 'https://www.epa.gov/sunsafety' },
];

const MAPBOX: Link = {
  name: 'Mapbox',
  hint: 'Elevation. © Mapbox, © OpenStreetMap',
  url: 'https://www.mapbox.com/about/maps',
};

const TERRAIN_TILES: Link = {
  name: 'Terrain Tiles',
  hint: 'Elevation, from Mapzen. 3DEP, GMTED2010 and SRTM courtesy of the U.S. Geological Survey; ETOPO1 from NOAA; ArcticDEM from DigitalGlobe imagery, under NSF awards 1043681, 1559691 and 1542736; border areas under the Open Government Licence – Canada, and from Mexico’s INEGI',
  url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
};

export const mapAndPlaceCredits = (hasMapbox: boolean): Link[] => [
  hasMapbox ? MAPBOX : TERRAIN_TILES,
  {
    name: 'US Census Bureau',
    hint: 'State outlines',
    url: 'https://www.census.gov/geographies.html',
  },
  {
    name: 'Natural Earth',
    hint: 'Rivers and large lakes',
    url: 'https://www.naturalearthdata.com/',
  },
  {
    name: 'OpenStreetMap',
    hint: 'Lakes. © OpenStreetMap contributors, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'GeoNames',
    hint: 'Towns and ZIP codes, under CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
];
