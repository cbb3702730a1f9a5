/** Flat geometry on the stage. A ring ends on its first point. */
import type { StagePoint } from './stage';

export type Path = readonly StagePoint[];

export const distance = (a: StagePoint, b: StagePoint) => Math.hypot(b.x - a.x, b.y - a.y);

export const between = (a: StagePoint, b: StagePoint, share: number): StagePoint => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** Whichever way the ring runs. */
export function ringArea(ring: Path): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    twice += a.x * b.y - b.x * a.y;
  }
  return Math.abs(twice) / 2;
}

/** A ring within another is a hole. */
export function encloses(rings: readonly Path[], { x, y }: StagePoint): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const a = ring[i - 1]!;
      const b = ring[i]!;
      const crossesRow = a.y > y !== b.y > y;
      if (crossesRow && x < between(a, b, (y - a.y) / (b.y - a.y)).x) inside = !inside;
    }
  }
  return inside;
}

export function distanceToEdge(rings: readonly Path[], point: StagePoint): number {
  let nearest = Infinity;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const a = ring[i - 1]!;
      const b = ring[i]!;
      const along = (point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y);
      const share = along <= 0 ? 0 : Math.min(along / distance(a, b) ** 2, 1);
      nearest = Math.min(nearest, distance(point, between(a, b, share)));
    }
  }
  return nearest;
}

/** The same path with no two neighbors further apart than `gap`. */
export function densify(path: Path, gap: number): StagePoint[] {
  const points = path.slice(0, 1);
  for (let i = 1; i < path.length; i++) {
    const from = path[i - 1]!;
    const steps = Math.ceil(distance(from, path[i]!) / gap);
    for (let step = 1; step <= steps; step++) points.push(between(from, path[i]!, step / steps));
  }
  return points;
}
