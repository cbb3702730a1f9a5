/** Prints the size of each exported phone bundle, and fails if one holds a stand-in. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const NOT_APP_SOURCE = /^\/?(dev|test|scripts)\//;

for (const platform of ['ios', 'android']) {
  const folder = join('dist/bundles/_expo/static/js', platform);
  const bundle = join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.js'))!,
  );
  const { sections } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as IndexedSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  if (!sources.includes('/start.tsx')) throw new Error('The source map names files in a new way');

  const strays = sources.filter((source) => NOT_APP_SOURCE.test(source));
  const megabytes = (statSync(bundle).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of JavaScript from ${sources.length} files`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
}
