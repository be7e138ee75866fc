import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type FC,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {SystemService} from '../../services';

// Sheets and dialogs are ordinary views above the navigator, not native modals.
// So the lock covers them, and iOS cannot drop one that opens while another closes.

/** Shows an overlay until it calls `close`. Null means that it was dismissed. */
export type Present = <T>(
  render: (close: (result: T | null) => void) => ReactNode,
) => Promise<T | null>;

interface Host {
  /** Gives the function that takes it away again. */
  add(node: ReactNode): () => void;
  onBack: SystemService['onBack'];
}

const HostContext = createContext<Host | null>(null);

interface Props {
  onBack: SystemService['onBack'];
  children: ReactNode;
}

export const OverlayHost: FC<Props> = ({onBack, children}) => {
  const [layers, setLayers] = useState<{key: number; node: ReactNode}[]>([]);
  const [host] = useState((): Host => {
    let count = 0;
    return {
      onBack,
      add: node => {
        const layer = {key: ++count, node};
        Keyboard.dismiss();
        setLayers(all => [...all, layer]);
        return () => setLayers(all => all.filter(other => other !== layer));
      },
    };
  });

  return (
    <HostContext value={host}>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.fill}>
        {children}
      </View>
      {layers.map(({key, node}, index) => (
        <View key={key} aria-hidden={index < layers.length - 1} style={StyleSheet.absoluteFill}>
          {node}
        </View>
      ))}
    </HostContext>
  );
};

/** What a component has presented is dismissed when the component goes. */
export const useShowOverlay = (): Present => {
  const {add} = use(HostContext) as Host;
  const open = useRef(new Set<(result: null) => void>()).current;
  useEffect(() => () => open.forEach(close => close(null)), [open]);

  return useCallback(
    <T,>(render: (close: (result: T | null) => void) => ReactNode) =>
      new Promise<T | null>(resolve => {
        const close = (result: T | null): void => {
          open.delete(close);
          remove();
          resolve(result);
        };
        const remove = add(render(close));
        open.add(close);
      }),
    [add, open],
  );
};

/** Android's Back goes to the overlay that opened last. */
export const useOverlayBack = (handle: () => void): void => {
  const {onBack} = use(HostContext) as Host;
  const latest = useRef(handle);
  latest.current = handle;
  useEffect(
    () =>
      onBack(() => {
        latest.current();
        return true;
      }),
    [onBack],
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
