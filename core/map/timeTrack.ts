/** Where the time bar's steps lie, as shares of its length. */
import { minIndex } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { mapLabelWidth } from './townLabels';
import type { TimeStep } from './weather/timeline';

type Steps = readonly Pick<TimeStep, 'offsetMin'>[];

/** On an even scale, the thirteen radar steps would be too close for a finger. */
export const shareOfTrack = scaleLinear([-60, 60, 360], [0, 0.6, 1]);

export const stepAtShare = (steps: Steps, share: number) =>
  minIndex(steps, ({ offsetMin }) => Math.abs(shareOfTrack(offsetMin) - share));

/** The length of track that is nearer to a step than to its neighbors. */
export function stepLength(steps: Steps, index: number): number {
  const shareAt = (i: number) => shareOfTrack((steps[i] ?? steps[index]!).offsetMin);
  return (shareAt(index + 1) - shareAt(index - 1)) / 2;
}

/** The steps to name between the ends: the last of each kind, where its name has room. */
export function namedSteps(steps: readonly TimeStep[], width: number, lineHeight: number) {
  const taken = mapLabelWidth(steps[0]!.offset, lineHeight);
  return steps.slice(0, -1).filter(({ kind, offsetMin, offset }, i) => {
    const left = shareOfTrack(offsetMin) * width - mapLabelWidth(offset, lineHeight) / 2;
    return kind !== steps[i + 1]!.kind && left > taken;
  });
}
