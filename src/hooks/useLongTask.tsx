import {useEffect, useState, type FC} from 'react';
import {Hourglass} from '../components/icons';
import {Button, Dialog, ProgressBar, useShowOverlay} from '../components/ui';
import type {ProgressMonitor} from '../utils/progress';
import {useLocale} from './useLocale';

interface TaskState {
  done: number;
  total: number;
  cancelled: boolean;
}

interface Props {
  title: string;
  /** Changed by the task. It is read a few times a second, however often the task reports. */
  state: TaskState;
  cancellable: boolean;
}

const TaskDialog: FC<Props> = ({title, state, cancellable}) => {
  const {t} = useLocale();
  const [{done, total, cancelled}, show] = useState({...state});
  useEffect(() => {
    const timer = setInterval(() => show({...state}), 200);
    return () => clearInterval(timer);
  }, [state]);
  const cancel = (): void => {
    state.cancelled = cancellable;
    show({...state});
  };

  return (
    <Dialog
      icon={Hourglass}
      title={title}
      text={done < total ? t('common.progress', {done, total}) : t('common.oneMoment')}
      onDismiss={cancel}
      buttons={
        cancellable && <Button grow label={t('common.cancel')} busy={cancelled} onPress={cancel} />
      }>
      <ProgressBar label={title} share={total > 0 ? done / total : 0} />
    </Dialog>
  );
};

export type RunLongTask = <T>(
  title: string,
  work: (monitor: ProgressMonitor) => Promise<T>,
  options?: {cancellable: boolean},
) => Promise<T>;

/** Runs work behind a dialog that shows its progress. */
export const useLongTask = (): RunLongTask => {
  const present = useShowOverlay();
  return (title, work, {cancellable} = {cancellable: true}) => {
    const state: TaskState = {done: 0, total: 0, cancelled: false};
    const result = work({
      report: (done, total) => Object.assign(state, {done, total}),
      isCancelled: () => state.cancelled,
    });
    present(close => {
      result.catch(() => undefined).then(() => close(null));
      return <TaskDialog title={title} state={state} cancellable={cancellable} />;
    });
    return result;
  };
};
