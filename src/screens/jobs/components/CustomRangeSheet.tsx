import {useState, type FC} from 'react';
import {Button, Sheet} from '../../../components/ui';
import type {DateRange} from '../../../data/jobs/list';
import {useLocale} from '../../../hooks/useLocale';
import {getLocalDate} from '../../../utils/timestamp';
import DateTimeInput from '../../shared/DateTimeInput';
import {normalizeRange} from '../filter';

interface Props {
  initialRange: DateRange;
  /** Null when dismissed. */
  onClose(range: DateRange | null): void;
}

const RANGE_BOUNDS = ['from', 'to'] as const;

const CustomRangeSheet: FC<Props> = ({initialRange, onClose}) => {
  const {t} = useLocale();
  const [range, setRange] = useState(initialRange);
  return (
    <Sheet
      title={t('dateFilter.custom')}
      closeLabel={t('common.close')}
      onClose={() => onClose(null)}
      footer={
        <Button
          grow
          large
          variant="primary"
          label={t('common.apply')}
          onPress={() => onClose(normalizeRange(range))}
        />
      }>
      {RANGE_BOUNDS.map(bound => (
        <DateTimeInput
          key={bound}
          mode="date"
          label={t(`dateFilter.${bound}`)}
          value={`${range[bound]}T12:00:00`}
          onChange={value => setRange({...range, [bound]: getLocalDate(value)})}
        />
      ))}
    </Sheet>
  );
};

export default CustomRangeSheet;
