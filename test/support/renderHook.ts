/** Runs a hook from state/ under Node, with real timers. The test mocks `react-native`. */
import { createElement, useEffect } from 'react';
import { createRoot } from 'test-renderer';
import { onTestFinished, vi } from 'vitest';
import { ServicesProvider, type Services } from '../../state/services';

export function renderHook<Props, Result>(
  services: Services,
  useHook: (props: Props) => Result,
  initial: Props,
) {
  /** What each render gave, in order. */
  const results: Result[] = [];
  function Probe({ given }: { given: Props }) {
    const result = useHook(given);
    useEffect(() => void results.push(result));
    return null;
  }
  const root = createRoot();
  onTestFinished(() => root.unmount());

  let props = initial;
  function change(changes: Partial<Props>) {
    props = { ...props, ...changes };
    const wrapped = { services, children: createElement(Probe, { given: props }) };
    root.render(createElement(ServicesProvider, wrapped));
  }
  change({});

  async function until(isMet: (result: Result) => unknown) {
    const latest = () => results.at(-1)!;
    await vi.waitUntil(() => latest() && isMet(latest()), { timeout: 40_000, interval: 10 });
    return latest();
  }
  return { results, change, until };
}
