/** The credits that must stand on any picture of the map, by who provides its terrain. */

/** The smaller lakes are OpenStreetMap's, whoever provides the terrain. */
const OPEN_STREET_MAP = { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' };

export const MAP_CREDITS = {
  mapbox: [
    { text: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    OPEN_STREET_MAP,
    { text: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
  ],
  public: [
    {
      text: 'Terrain: Mapzen, USGS',
      url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
    },
    OPEN_STREET_MAP,
  ],
};
