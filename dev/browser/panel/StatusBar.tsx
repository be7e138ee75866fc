import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import {useObservable} from '../observable.ts';
import {deviceState} from '../stateStore.ts';
import {useDeviceTime} from './useDeviceTime.ts';

const StatusBar = (): ReactElement => {
  const time = useDeviceTime({timeStyle: 'short'});
  const ConnectionIcon = useObservable(deviceState).connected ? Wifi : Plane;
  return (
    <>
      <span>{time}</span>
      <span className="front-camera" />
      <span className="status-icons">
        <ConnectionIcon size={16} strokeWidth={2.5} />
        <BatteryFull size={21} />
      </span>
    </>
  );
};

export default StatusBar;
