/**
 * Runs the two scripts that Xcode runs for the iOS extension, and puts their output in `dev/public/`:
 * the widget runtime, and our layout as text. Each is skipped while its output is up to date.
 */
const { execFileSync } = require('node:child_process');
const { readdirSync, statSync } = require('node:fs');
const path = require('node:path');

const library = path.dirname(require.resolve('expo-widgets/package.json'));
const modifiedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));

function build(script, inputs, output, ...rest) {
  if (inputs.every((input) => modifiedAt(input) < modifiedAt(output))) return;
  console.log(`Building ${output}`);
  execFileSync(
    process.execPath,
    [path.join(library, 'scripts', script), '.', 'ios', output, ...rest],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
      encoding: 'utf8',
    },
  );
}

build('build-bundle.mjs', [library], 'dev/public/widget-runtime.js');
build(
  'build-layout-registry.mjs',
  [library, ...['targets', 'theme', 'core/widgets'].flatMap(filesIn)],
  'dev/public/widget-layouts.json',
  'dev/widgets/registry.json',
);
