import {createRoot, type Root} from 'react-dom/client';
import App from '../../App.tsx';
import type {DeviceInfo} from '../server/api.ts';
import {createControls, type RestartApp} from './controls.ts';
import DesktopChrome from './panel/DesktopChrome.tsx';
import {dropPendingCalls, remote} from './remote.ts';
import {waitMs} from './services/delay.ts';
import {createBrowserServices} from './services/index.ts';
import {pressBack} from './services/system.ts';
import {appPhase, setDeviceState} from './stateStore.ts';

/** redux-persist starts a write from a timer, which must fire before the calls are dropped. */
const PERSIST_DELAY_MS = 60;

const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element;
};

const mountApp = (info: DeviceInfo): Root => {
  const services = createBrowserServices(info);
  const root = createRoot(getElement('app'));
  appPhase.setValue('active');
  performance.mark('app-mount');
  root.render(<App services={services} />);
  return root;
};

const handleKeyDown = (event: KeyboardEvent): void => {
  if (event.key === 'Escape' && !event.repeat) {
    pressBack();
  }
};

export const startPreview = async (): Promise<void> => {
  const info = await remote.device.getInfo();
  let appRoot = mountApp(info);
  const unmountApp = async (): Promise<void> => {
    appRoot.unmount();
    await waitMs(PERSIST_DELAY_MS);
    await dropPendingCalls();
  };
  const restartApp: RestartApp = async task => {
    await unmountApp();
    try {
      await task?.();
      // An empty change fetches the server's current state.
      await setDeviceState({});
    } finally {
      appRoot = mountApp(info);
    }
  };

  window.device = createControls(restartApp, unmountApp);
  // Text inputs stop the propagation of key events, so this listens in the capture phase.
  window.addEventListener('keydown', handleKeyDown, {capture: true});
  createRoot(getElement('panel')).render(
    <DesktopChrome controls={window.device} statusBarElement={getElement('status-bar')} />,
  );
};
