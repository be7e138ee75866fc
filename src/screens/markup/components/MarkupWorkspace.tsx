import {useRef, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Eraser} from '../../../components/icons';
import {AutoSizer, Button, Flex, ThemedText, useShowOverlay} from '../../../components/ui';
import {saveMarkup} from '../../../data/photos/markup';
import DrawingCanvas, {type DrawingCanvasHandle} from '../../../drawing/DrawingCanvas';
import {CANVAS_EDGE_INSET} from '../../../drawing/edgeInset';
import type {DrawingBackground} from '../../../drawing/render';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useDialogs} from '../../../hooks/useDialogs';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {useAsTypedHint, useLocale} from '../../../hooks/useLocale';
import {space} from '../../../theme';
import type {Job} from '../../../types/job';
import type {Photo} from '../../../types/photo';
import DetailShell from '../../shared/DetailShell';
import {useMarkupEditor} from '../useMarkupEditor';
import BrushToolbar from './BrushToolbar';
import EditToolbar from './EditToolbar';
import LabelTextSheet from './LabelTextSheet';

interface Props {
  job: Job;
  photo: Photo;
  background: DrawingBackground;
}

const MarkupWorkspace: FC<Props> = ({job, photo, background}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const {run, busy} = useAction();
  const {confirmDestructive} = useDialogs(t);
  const showOverlay = useShowOverlay();
  const hint = useAsTypedHint(job);
  const canvas = useRef<DrawingCanvasHandle>(null);
  const savedShapes = useRef(photo.markup).current;
  const editor = useMarkupEditor(background.context, savedShapes, initialText =>
    showOverlay<string>(close => (
      <LabelTextSheet initialText={initialText} hint={hint} onClose={close} />
    )),
  );
  const isDirty = editor.shapes !== savedShapes;
  const leaveScreen = useLeaveGuard(isDirty);

  const handleSave = async (): Promise<void> => {
    if (isDirty) {
      await saveMarkup(repository, photo.id, editor.shapes);
    }
    leaveScreen();
  };

  const handleReset = async (): Promise<void> => {
    if (
      await confirmDestructive({
        icon: Eraser,
        title: t('markup.resetTitle'),
        text: t('markup.resetText'),
        confirmLabel: t('common.reset'),
      })
    ) {
      await saveMarkup(repository, photo.id, []);
      leaveScreen();
    }
  };

  return (
    <DetailShell
      dark
      leave="close"
      title={t('markup.title')}
      actions={
        <Button
          large
          variant="primary"
          label={t('common.save')}
          maxFontSizeMultiplier={1.25}
          busy={busy}
          onPress={() => run(handleSave)}
        />
      }>
      {/* Not collapsable: Android would re-parent the canvas when `pointerEvents` changes. */}
      <Flex fill collapsable={false} style={busy && styles.inert}>
        <Flex fill style={styles.canvasArea}>
          <AutoSizer>
            {canvasSize => (
              <DrawingCanvas
                ref={canvas}
                editable
                label={t('markup.canvas')}
                canvasSize={canvasSize}
                background={background}
                shapes={editor.shapes}
                selected={editor.selectedShape}
                brush={editor.brush}
                onGestureEnd={editor.handleGesture}
              />
            )}
          </AutoSizer>
        </Flex>
        <Flex gap="xs" style={styles.toolbars}>
          <ThemedText variant="caption" color="white" centred maxFontSizeMultiplier={1.15}>
            {editor.brush.tool === 'text' ? t('markup.textHint') : t('markup.drawHint')}
          </ThemedText>
          <EditToolbar
            editor={editor}
            canReset={editor.shapes.length + savedShapes.length > 0}
            onReset={() => run(handleReset)}
            onZoom={() => canvas.current?.stepZoom()}
          />
          <BrushToolbar
            brush={{...editor.brush, ...editor.selectedShape}}
            onChange={editor.updateBrush}
          />
        </Flex>
      </Flex>
    </DetailShell>
  );
};

const styles = StyleSheet.create({
  canvasArea: {marginHorizontal: CANVAS_EDGE_INSET},
  inert: {pointerEvents: 'none'},
  toolbars: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
});

export default MarkupWorkspace;
