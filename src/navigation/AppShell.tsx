import {useEffect, useRef, type FC} from 'react';
import {OverlayHost, ToastHost} from '../components/ui';
import {useRuntime} from '../hooks/runtime';
import {useIsLocked} from '../hooks/usePhase';
import type {SystemService} from '../services';
import RootStack from './RootStack';

/** The navigator with its overlays and toasts. While locked, none of them receives Android's Back. */
const AppShell: FC = () => {
  const {system} = useRuntime().services;
  const isLocked = useIsLocked();
  const isLockedRef = useRef(isLocked);

  useEffect(() => {
    isLockedRef.current = isLocked;
    return isLocked ? system.onBack(() => true) : undefined;
  }, [system, isLocked]);

  // An overlay can open while locked, and its listener is then newer than the one above.
  const subscribeToBack: SystemService['onBack'] = listener =>
    system.onBack(() => isLockedRef.current || listener());

  return (
    <ToastHost>
      <OverlayHost onBack={subscribeToBack}>
        <RootStack />
      </OverlayHost>
    </ToastHost>
  );
};

export default AppShell;
