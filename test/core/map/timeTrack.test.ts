import { sum } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { namedSteps, shareOfTrack, stepAtShare, stepLength } from '../../../core/map/timeTrack';
import { timeSteps } from '../../../core/map/weather/timeline';

const steps = timeSteps(Date.UTC(2026, 4, 7, 15), null);

describe('the time track', () => {
  it('is filled by its steps, and a touch finds the nearest, also beyond the ends', () => {
    expect(sum(steps, (_, i) => stepLength(steps, i))).toBeCloseTo(1);
    const found = steps.map(({ offsetMin }) => stepAtShare(steps, shareOfTrack(offsetMin) + 0.02));
    expect(found).toEqual([...steps.keys()]);
    expect([stepAtShare(steps, -3), stepAtShare(steps, 3)]).toEqual([0, 17]);
  });

  it('leaves out a name that large text would run into the first', () => {
    const names = (lineHeight: number) =>
      namedSteps(steps, 204, lineHeight).map(({ offset }) => offset);
    expect(names(15)).toEqual(['Now', '+60 min']);
    expect(names(18)).toEqual(['+60 min']);
  });
});
