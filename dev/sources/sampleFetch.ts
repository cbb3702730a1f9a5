/** A `fetch` that answers from the sample world, so that the real clients and parsers run on it. */
import type { Fetch } from '../../core/services';
import { pause } from '../../core/waiting';
import type { ScenarioId } from '../world/scenarios';
import { createWorld } from '../world/weather';
import { sourceOf, type SourceId } from './catalog';
import { reply } from './reply';
import { STAND_INS } from './standIns';

export type Fault = '500' | '404' | 'slow';

interface SampleOptions {
  now(): number;
  scenario: ScenarioId;
  faultOf?(source: SourceId): Fault | undefined;
}

const SLOW_REPLY_MS = 6000;

export function sampleFetch({ now, scenario, faultOf }: SampleOptions): Fetch {
  return async (url, { body, signal }) => {
    const source = sourceOf(url);
    if (!source) throw new Error(`No stand-in answers ${url}`);
    const fault = faultOf?.(source);
    if (fault === 'slow') await pause(SLOW_REPLY_MS, signal);
    else if (fault) return reply({ title: 'Simulated failure' }, Number(fault));
    return STAND_INS[source]({ url: new URL(url), body }, createWorld(scenario, now()));
  };
}
