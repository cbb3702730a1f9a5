/** A path as whole numbers: each point's step from the one before, in hundredths of a unit. */
import type { Path } from './plane';
import type { StagePoint } from './stage';

export type PackedPath = number[];

export interface PackedGeography {
  outline: PackedPath[];
  lakes: PackedPath[][];
  rivers: PackedPath[];
}

export function packPath(path: Path): PackedPath {
  const hundredths = path.flatMap(({ x, y }) => [Math.round(x * 100), Math.round(y * 100)]);
  return hundredths.map((value, i) => value - (hundredths[i - 2] ?? 0));
}

export function unpackPath(steps: PackedPath): Path {
  const path: StagePoint[] = [];
  for (let i = 0, x = 0, y = 0; i < steps.length; i += 2) {
    x += steps[i]!;
    y += steps[i + 1]!;
    path.push({ x: x / 100, y: y / 100 });
  }
  return path;
}
