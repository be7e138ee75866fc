import {useEffect, useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {LockedContext, usePhase} from '../../hooks/usePhase';
import LockScreen from './LockScreen';
import {shouldLock} from './lockTimeout';

/** Hides `children` while locked but keeps them mounted, so that open forms and sheets survive. */
const LockGate: FC<{children: ReactNode}> = ({children}) => {
  const {system, authenticator} = useRuntime().services;
  const lockEnabled = useSetting('lockEnabled');
  const [isLocked, setIsLocked] = useState(lockEnabled);
  const isInBackground = usePhase() === 'background';

  useEffect(() => authenticator.hideFromSwitcher(lockEnabled), [authenticator, lockEnabled]);

  useEffect(() => {
    if (!lockEnabled) {
      return undefined;
    }
    let backgroundStartMs: number | null = null;
    return system.onPhase(phase => {
      if (phase === 'background') {
        backgroundStartMs ??= system.now();
      } else if (phase === 'active' && backgroundStartMs !== null) {
        if (shouldLock(system.now() - backgroundStartMs)) {
          setIsLocked(true);
        }
        backgroundStartMs = null;
      }
    });
  }, [system, lockEnabled]);

  // Hidden in the background too, so that the first frame after a resume shows no job.
  const isHidden = isLocked || (lockEnabled && isInBackground);
  return (
    <LockedContext value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </LockedContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});

export default LockGate;
