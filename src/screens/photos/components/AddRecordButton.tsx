import type {FC} from 'react';
import {Plus} from '../../../components/icons';
import {Button} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import type {PhotoCategory} from '../../../types/photo';

const RECORD_FORMS = {
  before: null,
  work: null,
  after: null,
  defect: {route: 'DefectForm', labelKey: 'defects.add'},
  reading: {route: 'ReadingForm', labelKey: 'readings.add'},
  material: {route: 'MaterialForm', labelKey: 'materials.add'},
} as const;

export type RecordFormRoute = NonNullable<(typeof RECORD_FORMS)[PhotoCategory]>['route'];

interface Props {
  category: PhotoCategory;
  onPress(route: RecordFormRoute): void;
}

/** Offers to create the record that matches `category`. Renders nothing for the other categories. */
const AddRecordButton: FC<Props> = ({category, onPress}) => {
  const {t} = useLocale();
  const form = RECORD_FORMS[category];
  return (
    form && (
      <Button
        grow
        large
        variant="soft"
        icon={Plus}
        label={t(form.labelKey)}
        onPress={() => onPress(form.route)}
      />
    )
  );
};

export default AddRecordButton;
