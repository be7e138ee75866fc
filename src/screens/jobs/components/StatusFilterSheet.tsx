import {useState, type FC} from 'react';
import {Button, Flex, ListRow, Sheet} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {JOB_STATUSES, type JobStatus} from '../../../types/job';
import {toggleItem} from '../../../utils/collections';

interface Props {
  initialStatuses: JobStatus[];
  /** Null when dismissed. */
  onClose(statuses: JobStatus[] | null): void;
}

const StatusFilterSheet: FC<Props> = ({initialStatuses, onClose}) => {
  const {t} = useLocale();
  const [statuses, setStatuses] = useState(initialStatuses);
  return (
    <Sheet
      title={t('common.status')}
      closeLabel={t('common.close')}
      onClose={() => onClose(null)}
      footer={
        <>
          <Button grow large label={t('common.reset')} onPress={() => onClose([])} />
          <Button
            grow
            large
            variant="primary"
            label={t('common.apply')}
            onPress={() => onClose(statuses)}
          />
        </>
      }>
      <Flex>
        {JOB_STATUSES.map(status => (
          <ListRow
            key={status}
            role="checkbox"
            title={t(`jobStatus.${status}`)}
            checked={statuses.includes(status)}
            onPress={() => setStatuses(toggleItem(statuses, status))}
          />
        ))}
      </Flex>
    </Sheet>
  );
};

export default StatusFilterSheet;
