import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';
import type {DeviceControls} from '../controls.ts';
import {createObservable, useObservable} from '../observable.ts';
import DevicePanel from './DevicePanel.tsx';
import StatusBar from './StatusBar.tsx';

// The breakpoint of frame.css.
const wideWindowQuery = window.matchMedia('(min-width: 900px)');
const isWideWindow = createObservable(wideWindowQuery.matches);
wideWindowQuery.addEventListener('change', ({matches}) => isWideWindow.setValue(matches));

interface Props {
  controls: DeviceControls;
  statusBarElement: HTMLElement;
}

/** Renders nothing in a narrow window, because test locators also match hidden text. */
const DesktopChrome = ({controls, statusBarElement}: Props): ReactElement | null =>
  useObservable(isWideWindow) ? (
    <>
      {createPortal(<StatusBar />, statusBarElement)}
      <DevicePanel controls={controls} />
    </>
  ) : null;

export default DesktopChrome;
