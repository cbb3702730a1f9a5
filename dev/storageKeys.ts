/** The preview's own keys in local storage, which browser tests set too. */
export const LIVE_KEY = 'plainair.dev.sources';
export const OPTIONS_KEY = 'plainair.dev.options';
export const CACHED_WORLD_KEY = 'plainair.dev.cachedWorld';
