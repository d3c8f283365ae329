import { Fragment, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice } from '../fakes/fake-device';
import { resetPreview } from '../preview-storage';
import { PANEL_SECTIONS, type PanelControl } from './panel-sections';

function Control(props: { device: FakeDevice; control: PanelControl }): ReactElement {
  const { label, stateKey, options, maximum, requiresReload } = props.control;
  const value = useStore(props.device, (state) => state[stateKey]);

  function setValue(nextValue: unknown): void {
    props.device.setState({ [stateKey]: nextValue });
    if (requiresReload) location.reload();
  }

  if (!options) {
    return (
      <label>
        {label}: {String(value)}
        <input
          type="range"
          max={maximum}
          value={Number(value)}
          onChange={(event) => setValue(Number(event.target.value))}
        />
      </label>
    );
  }

  const names = Object.keys(options);
  const selectedName = names.find(
    (name) => JSON.stringify(options[name]) === JSON.stringify(value),
  );
  return (
    <label>
      {label}
      <select
        value={selectedName ?? String(value)}
        onChange={(event) => setValue(options[event.target.value])}
      >
        {!selectedName && <option disabled>{String(value)}</option>}
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

interface DevicePanelProps {
  device: FakeDevice;
  onLoadSampleData: () => void;
}

/** Beside the phone in a wide window; behind a handle at the right edge in a narrow one. */
export function DevicePanel({ device, onLoadSampleData }: DevicePanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <aside className={isOpen ? 'panel open' : 'panel'} aria-label="Device panel">
        <h1>Device panel</h1>
        <div className="actions">
          <button onClick={onLoadSampleData}>Load sample data</button>
          <button onClick={resetPreview}>Reset</button>
        </div>
        {Object.entries(PANEL_SECTIONS).map(([title, controls]) => (
          <section key={title}>
            <h2>{title}</h2>
            {controls.map((control) => (
              <Fragment key={control.stateKey}>
                <Control device={device} control={control} />
                {control.hint && <small>{control.hint}</small>}
              </Fragment>
            ))}
          </section>
        ))}
      </aside>
      <button
        className="panel-toggle"
        aria-label="Toggle the device panel"
        onClick={() => setIsOpen(!isOpen)}
      />
    </>
  );
}
