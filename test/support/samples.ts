/** Real replies and real data, read in place from the folder that WEATHER_SAMPLES names. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

const root = process.env.WEATHER_SAMPLES;

/** Tests that need the samples report a skip without them. */
export const hasSamples = Boolean(root);

export function samplePath(path: string): string {
  if (!root) throw new Error('Set WEATHER_SAMPLES to the folder of recorded replies.');
  return join(root, path);
}

export function sampleBytes(path: string): Buffer {
  const content = readFileSync(samplePath(path));
  return path.endsWith('.gz') ? gunzipSync(content) : content;
}

export const sampleText = (path: string) => sampleBytes(path).toString();

/** Paths under a folder that match, or none without the samples. */
export function samplesIn(folder: string, pattern: RegExp): string[] {
  if (!hasSamples) return [];
  return readdirSync(samplePath(folder), { recursive: true, encoding: 'utf8' })
    .map((name) => `${folder}/${name.replaceAll('\\', '/')}`)
    .filter((path) => pattern.test(path))
    .sort();
}
