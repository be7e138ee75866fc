import type {FC} from 'react';
import {Camera, CameraOff, ImagePlus} from '../../../components/icons';
import {Button, EmptyView, ScrollContainer} from '../../../components/ui';
import {useAction} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';

const TEXT_KEYS = {
  askable: {title: 'camera.askTitle', text: 'camera.askText', action: 'camera.allow'},
  refused: {
    title: 'camera.refusedTitle',
    text: 'camera.refusedText',
    action: 'common.openSettings',
  },
  unavailable: {title: 'camera.absentTitle', text: 'camera.absentText', action: null},
  failed: {title: 'camera.failedTitle', text: 'camera.absentText', action: 'common.retry'},
} as const;

export type UnavailableReason = keyof typeof TEXT_KEYS;

interface Props {
  reason: UnavailableReason;
  onResolve(): Promise<void>;
  onImport(): void;
}

const CameraUnavailable: FC<Props> = ({reason, onResolve, onImport}) => {
  const {t} = useLocale();
  const {run} = useAction();
  const {title, text, action} = TEXT_KEYS[reason];
  return (
    <ScrollContainer>
      <EmptyView
        onDark
        icon={reason === 'askable' ? Camera : CameraOff}
        title={t(title)}
        text={t(text)}>
        {action && (
          <Button large variant="primary" label={t(action)} onPress={() => run(onResolve)} />
        )}
        <Button
          large
          variant="dark"
          icon={ImagePlus}
          label={t('camera.library')}
          onPress={onImport}
        />
      </EmptyView>
    </ScrollContainer>
  );
};

export default CameraUnavailable;
