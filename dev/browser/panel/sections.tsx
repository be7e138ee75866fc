import type {ReactElement} from 'react';
import {MINUTE_MS} from '../../../src/utils/timestamp.ts';
import type {DeviceControls} from '../controls.ts';
import {deviceEvents} from '../eventLog.ts';
import {useObservable} from '../observable.ts';
import {appPhase} from '../stateStore.ts';
import {Select, StateSelect, StateSwitch} from './fields.tsx';
import {useDeviceTime} from './useDeviceTime.ts';

interface Props {
  controls: DeviceControls;
}

const PERMISSION_OPTIONS = {
  granted: 'Granted',
  askable: 'Not asked yet',
  refused: 'Refused',
  unavailable: 'Unavailable',
};
const CLOCK_STEP_MINUTES = {'−1 h': -60, '+1 min': 1, '+1 h': 60, '+1 day': 24 * 60};
const VISIBLE_EVENT_COUNT = 3;

export const PhoneSection = ({controls}: Props): ReactElement => {
  const phase = useObservable(appPhase);
  return (
    <section>
      <h2>Phone</h2>
      <Select
        label="App"
        value={phase}
        options={{active: 'In front', inactive: 'In the switcher', background: 'In background'}}
        onChange={controls.setPhase}
      />
      <StateSelect
        label="Biometrics"
        field="authentication"
        options={{pass: 'Pass', fail: 'Fail', error: 'Error', noPasscode: 'No passcode'}}
      />
      <StateSelect
        label="Save dialog"
        field="saveResult"
        options={{saved: 'Saves', cancelled: 'Is cancelled'}}
      />
      <StateSwitch label="Connected" field="connected" />
      <StateSwitch label="Storage full" field="diskFull" />
      <div className="buttons">
        <button onClick={controls.pressBack}>
          Android Back <kbd>Esc</kbd>
        </button>
      </div>
    </section>
  );
};

export const ClockSection = ({controls}: Props): ReactElement => {
  const time = useDeviceTime({dateStyle: 'medium', timeStyle: 'short'});
  return (
    <section>
      <h2>Clock</h2>
      <div className="field">
        {time}
        <button onClick={() => controls.setState({clockOffsetMs: 0})}>Now</button>
      </div>
      <div className="buttons">
        {Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) => (
          <button key={label} onClick={() => controls.advanceClock(minutes * MINUTE_MS)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
};

export const SensorSection = (): ReactElement => (
  <section>
    <h2>Camera and position</h2>
    <StateSelect
      label="Camera"
      field="camera"
      options={{ready: 'Works', absent: 'None', failed: 'Fails'}}
    />
    <StateSelect
      label="Scene"
      field="scene"
      options={{
        'fuse-board-old': 'Old fuse board',
        'fuse-board-new': 'New fuse board',
        boiler: 'Boiler',
        meter: 'Meter',
        'cracked-pipe': 'Cracked pipe',
      }}
    />
    <StateSwitch label="Next scene after a shot" field="cycleScenes" />
    <StateSelect
      label="Position"
      field="position"
      options={{fresh: 'Fresh', stale: '40 minutes old', none: 'No signal'}}
    />
  </section>
);

export const PermissionSection = (): ReactElement => (
  <section>
    <h2>Permissions</h2>
    <StateSelect label="Camera use" field="cameraPermission" options={PERMISSION_OPTIONS} />
    <StateSelect label="Location" field="locationPermission" options={PERMISSION_OPTIONS} />
    <StateSelect
      label="Library"
      field="libraryPermission"
      options={{granted: 'Granted', refused: 'Refused'}}
    />
    <StateSelect
      label="When asked"
      field="permissionAnswer"
      options={{granted: 'Allow', askable: 'Refuse once', refused: 'Refuse'}}
    />
  </section>
);

export const ProSection = ({controls}: Props): ReactElement => (
  <section>
    <h2>Store and assistant</h2>
    <StateSwitch label="Billing module" field="hasBillingModule" onChanged={controls.restartApp} />
    <StateSwitch label="Account owns Pro" field="ownsPro" />
    <StateSelect
      label="Purchase"
      field="purchaseResult"
      options={{
        purchased: 'Succeeds',
        slow: 'Is slow',
        cancelled: 'Is cancelled',
        refused: 'Is refused',
        unavailable: 'Is unavailable',
      }}
    />
    <StateSelect
      label="Assistant"
      field="assistant"
      options={{works: 'Works', unsupported: 'Unsupported', fails: 'Fails', late: 'Is too late'}}
    />
  </section>
);

export const EventSection = (): ReactElement => {
  const events = useObservable(deviceEvents).slice(-VISIBLE_EVENT_COUNT).reverse();
  return (
    <section>
      <h2>Handed to the phone</h2>
      {events.length === 0 && <p>Links, shared files and prompts appear here.</p>}
      {events.map(({type, detail}, index) => (
        <p key={index} className="event" title={detail}>
          <b>{type}</b> {detail}
        </p>
      ))}
    </section>
  );
};
