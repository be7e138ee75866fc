import type {FC} from 'react';
import {Pencil, Redo2, Trash2, Undo2, ZoomIn} from '../../../components/icons';
import {Button, Flex, IconButton} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import type {MarkupEditor} from '../useMarkupEditor';

interface Props {
  editor: MarkupEditor;
  canReset: boolean;
  onReset(): void;
  onZoom(): void;
}

const EditToolbar: FC<Props> = ({editor, canReset, onReset, onZoom}) => {
  const {t} = useLocale();
  const {selectedShape} = editor;
  return (
    <Flex row gap="sm">
      <IconButton
        variant="dark"
        icon={Undo2}
        label={t('markup.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        variant="dark"
        icon={Redo2}
        label={t('markup.redo')}
        disabled={!editor.canRedo}
        onPress={editor.redo}
      />
      <IconButton variant="dark" icon={ZoomIn} label={t('photos.zoom')} onPress={onZoom} />
      <Flex fill />
      {selectedShape?.kind === 'text' && (
        <IconButton
          variant="dark"
          icon={Pencil}
          label={t('markup.editText')}
          onPress={editor.editSelectedText}
        />
      )}
      {selectedShape ? (
        <IconButton
          variant="danger"
          icon={Trash2}
          label={t('markup.deleteShape')}
          onPress={editor.deleteSelectedShape}
        />
      ) : (
        <Button
          variant="dark"
          label={t('common.reset')}
          maxFontSizeMultiplier={1.25}
          disabled={!canReset}
          onPress={onReset}
        />
      )}
    </Flex>
  );
};

export default EditToolbar;
