import {createContext, use, useEffect, useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, shadows, space} from '../../theme';
import Notice, {type NoticeTone} from './Notice';

export interface ToastMessage {
  text: string;
  tone?: NoticeTone;
}

const ToastContext = createContext<(toast: ToastMessage | null) => void>(() => undefined);

/** Null takes the present one away. */
export const useToast = (): ((toast: ToastMessage | null) => void) => use(ToastContext);

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

interface Props {
  children: ReactNode;
}

/** Taps go through a toast, so that nobody waits for one to leave. */
export const ToastHost: FC<Props> = ({children}) => {
  const {top} = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }

    const timer = setTimeout(
      () => setToast(null),
      toast.tone ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.lane, {top}]}>
        {toast && (
          <View style={styles.toast}>
            <Notice text={toast.text} tone={toast.tone ?? 'green'} />
          </View>
        )}
      </View>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    marginTop: space.sm,
    borderRadius: radius.button,
    ...shadows.raised,
  },
});
