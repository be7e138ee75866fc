import {useEffect, useState} from 'react';
import {useRuntime} from '../../hooks/runtime';
import {usePhase} from '../../hooks/usePhase';
import type {PermissionState} from '../../services';

/** The state is undefined until the first check, and is rechecked on return from the system settings. */
export const useCameraPermission = (): [PermissionState | undefined, () => Promise<void>] => {
  const {permissions} = useRuntime().services;
  const isForeground = usePhase() === 'active';
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    if (isForeground) {
      permissions.check('camera').then(
        // Android reports a permanent refusal only from `request`; `check` answers `askable`.
        checked =>
          setState(previous =>
            previous === 'refused' && checked === 'askable' ? previous : checked,
          ),
        () => setState('askable'),
      );
    }
  }, [permissions, isForeground]);

  return [state, async () => setState(await permissions.request('camera'))];
};
