/** Switches for the preview's stand-ins. It sits beside the phone, or behind a tag in a narrow window. */
import { lazy, Suspense, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useObservable } from '../../state/observable';
import { eraseEverything } from '../device/browserStorage';
import { changeOptions, isLive, options, setLive } from '../options';
import { SAMPLE_SOURCES, SOURCE_IDS } from '../sources/catalog';
import type { Fault } from '../sources/sampleFetch';
import { widgets } from '../widgets/host';
import { SCENARIOS, type ScenarioId } from '../world/scenarios';
import './preview.css';

const WidgetPreviews = lazy(() => import('../widgets/WidgetPreviews'));
const eraseScorecard = async () => (await import('./scorecard')).eraseScorecard();
const fillPastWeek = async () => (await import('./scorecard')).fillPastWeek();

const FAULT_LABELS = [
  ['', 'Answers'],
  ['500', '500'],
  ['404', '404'],
  ['slow', 'Slow'],
];

export function mountPanel(): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(<DevPanel />);
}

function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const { scenario, faults, isOffline, isLocationGranted } = useObservable(options);
  const showsWidgets = useObservable(widgets.isOn);
  return (
    <>
      <button className="tag" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isLive ? 'Dev' : 'Sample weather'}
      </button>
      <div className="panel">
        <h1>Plainair preview</h1>
        <fieldset disabled={isLive} className="choices">
          <legend>Scenario</legend>
          {(Object.keys(SCENARIOS) as ScenarioId[]).map((id) => (
            <button
              key={id}
              aria-pressed={id === scenario}
              onClick={() => changeOptions({ scenario: id })}
            >
              {SCENARIOS[id].label}
            </button>
          ))}
        </fieldset>
        <fieldset>
          <legend>Phone</legend>
          <Switch
            label="Live weather"
            isOn={isLive}
            onChange={(on) => eraseScorecard().then(() => setLive(on))}
          />
          <Switch
            label="Airplane mode"
            isOn={isOffline}
            onChange={(on) => changeOptions({ isOffline: on })}
          />
          <Switch
            label="Location granted"
            isOn={isLocationGranted}
            onChange={(on) => changeOptions({ isLocationGranted: on })}
          />
        </fieldset>
        <fieldset>
          <legend>Widgets</legend>
          <Switch
            label="Show widgets"
            isOn={showsWidgets}
            onChange={(on) => widgets.isOn.set(on)}
          />
          <Suspense>{showsWidgets && <WidgetPreviews />}</Suspense>
        </fieldset>
        <fieldset disabled={isLive}>
          <legend>Failing sources</legend>
          {SOURCE_IDS.map((id) => (
            <label key={id}>
              {SAMPLE_SOURCES[id].label}
              <select
                name={id}
                value={faults[id] ?? ''}
                onChange={({ target }) =>
                  changeOptions({
                    faults: { ...faults, [id]: (target.value as Fault) || undefined },
                  })
                }
              >
                {FAULT_LABELS.map(([value, label]) => (
                  <option key={value} value={value}>
                    {label}
                  </option>
                ))}
              </select>
            </label>
          ))}
        </fieldset>
        <div className="choices">
          <button disabled={isLive || isOffline} onClick={fillPastWeek}>
            Fill in the scorecard’s past week
          </button>
          <button onClick={eraseEverything}>Reset to a fresh install</button>
        </div>
      </div>
    </>
  );
}

function Switch(props: { label: string; isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={props.isOn}
        onChange={({ target }) => props.onChange(target.checked)}
      />
    </label>
  );
}
