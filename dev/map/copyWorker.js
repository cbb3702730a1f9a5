/** maplibre-gl loads its worker by URL, so the preview serves it from `dev/public/`. */
const { cpSync } = require('node:fs');

const WORKER = 'maplibre-gl-worker.mjs';

cpSync(require.resolve(`maplibre-gl/dist/${WORKER}`), `dev/public/${WORKER}`);
