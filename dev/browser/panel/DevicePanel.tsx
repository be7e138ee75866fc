import {useState, type ReactElement} from 'react';
import type {DeviceControls} from '../controls.ts';
import {
  ClockSection,
  EventSection,
  PermissionSection,
  PhoneSection,
  ProSection,
  SensorSection,
} from './sections.tsx';

interface Props {
  controls: DeviceControls;
}

const DevicePanel = ({controls}: Props): ReactElement => {
  const [isBusy, setIsBusy] = useState(false);
  const [message, setMessage] = useState('Set what a phone would decide.');

  const runAction = async (action: () => Promise<void>, successMessage: string): Promise<void> => {
    setIsBusy(true);
    try {
      await action();
      setMessage(successMessage);
    } catch (error) {
      setMessage(`Failed: ${(error as Error).message}`);
    } finally {
      setIsBusy(false);
    }
  };

  const confirmReset = (): void => {
    // eslint-disable-next-line no-alert -- the panel is browser UI, outside the app
    if (window.confirm('Erase all jobs, photos and settings on this device?')) {
      runAction(controls.reset, 'The device is reset.');
    }
  };

  return (
    <aside className="device-panel" aria-label="Device panel">
      <fieldset disabled={isBusy}>
        <header>
          <div>
            <h1>Device panel</h1>
            <p role="status">{isBusy ? 'Working…' : message}</p>
          </div>
          <button
            className="primary"
            onClick={() => runAction(controls.loadDemoJobs, 'Three demo jobs were added.')}>
            Load demo jobs
          </button>
          <button onClick={confirmReset}>Reset</button>
        </header>
        <div className="columns">
          <div>
            <PhoneSection controls={controls} />
            <ClockSection controls={controls} />
            <section>
              <h2>Newest photo</h2>
              <div className="buttons">
                <button
                  onClick={() => runAction(controls.alterOriginal, 'The original was altered.')}>
                  Alter original
                </button>
                <button
                  onClick={() => runAction(controls.removeOriginal, 'The original was removed.')}>
                  Remove original
                </button>
              </div>
            </section>
            <EventSection />
          </div>
          <div>
            <SensorSection />
            <PermissionSection />
            <ProSection controls={controls} />
          </div>
        </div>
      </fieldset>
    </aside>
  );
};

export default DevicePanel;
