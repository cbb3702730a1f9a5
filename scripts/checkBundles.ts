/**
 * Prints the size of each exported phone bundle, as JavaScript and as Hermes bytecode. It fails if
 * a bundle holds a stand-in, or any syntax or regular expression that Hermes cannot compile.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const NOT_APP_SOURCE = /^\/?(dev|test|scripts)\//;

/** The hosts that React Native's compiler is built for. Linux on Arm is not one. */
const HERMES_COMPILER = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}` as string];

const sizeOf = (file: string) => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

function compile(bundle: string): string {
  if (!HERMES_COMPILER) return 'no Hermes compiler for this host';
  const compiler = join('node_modules/hermes-compiler/hermesc', HERMES_COMPILER);
  const bytecode = `${bundle}.hbc`;
  execFileSync(
    compiler,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );
  return `${sizeOf(bytecode)} of bytecode`;
}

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
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  const source = `${sizeOf(bundle)} of JavaScript from ${sources.length} files`;
  console.log(`${platform}: ${source}; ${compile(bundle)}`);
}
