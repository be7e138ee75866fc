import type {FC} from 'react';
import {Input, RadioGroup, type InputProps} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import type {PhotoCategory} from '../../../types/photo';
import {getCategoryOptions} from '../../photos/categoryOptions';

interface Props {
  category: PhotoCategory;
  onCategoryChange(category: PhotoCategory): void;
  commentProps: Pick<InputProps, 'value' | 'onChangeText' | 'error' | 'hint'>;
}

const CategoryAndComment: FC<Props> = ({category, onCategoryChange, commentProps}) => {
  const {t} = useLocale();
  return (
    <>
      <RadioGroup
        label={t('photos.category')}
        columns={3}
        options={getCategoryOptions(t)}
        value={category}
        onChange={onCategoryChange}
      />
      <Input label={t('photos.comment')} {...commentProps} />
    </>
  );
};

export default CategoryAndComment;
