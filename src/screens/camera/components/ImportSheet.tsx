import {useState, type FC} from 'react';
import {MapPin} from '../../../components/icons';
import {Button, ListRow, Sheet} from '../../../components/ui';
import type {ImportTarget} from '../../../data/photos/importing';
import {useSetting} from '../../../hooks/runtime';
import {useLocale} from '../../../hooks/useLocale';
import type {PhotoCategory} from '../../../types/photo';
import {createCommentSchema} from '../../photos/photoFormSchema';
import CategoryAndComment from './CategoryAndComment';

export type ImportOptions = Omit<ImportTarget, 'jobId'>;

interface Props {
  fileCount: number;
  initialCategory: PhotoCategory;
  /** Null when dismissed. */
  onClose(options: ImportOptions | null): void;
}

const ImportSheet: FC<Props> = ({fileCount, initialCategory, onClose}) => {
  const locale = useLocale();
  const {t} = locale;
  const [category, setCategory] = useState(initialCategory);
  const [commentText, setCommentText] = useState('');
  const [withPosition, setWithPosition] = useState(useSetting('photoLocation'));
  const comment = createCommentSchema(locale).safeParse(commentText);

  return (
    <Sheet
      title={t('photos.count', {count: fileCount})}
      closeLabel={t('common.cancel')}
      onClose={() => onClose(null)}
      footer={
        <Button
          grow
          large
          variant="primary"
          label={t('photos.import')}
          disabled={!comment.success}
          onPress={() => onClose({category, comment: comment.data, withPosition})}
        />
      }>
      <CategoryAndComment
        category={category}
        onCategoryChange={setCategory}
        commentProps={{
          value: commentText,
          onChangeText: setCommentText,
          error: comment.error?.issues[0]?.message,
        }}
      />
      <ListRow
        role="switch"
        icon={MapPin}
        title={t('photos.saveLocation')}
        detail={t('photos.importLocationHint')}
        checked={withPosition}
        onPress={() => setWithPosition(!withPosition)}
      />
    </Sheet>
  );
};

export default ImportSheet;
