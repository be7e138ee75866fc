import type {FC} from 'react';
import {Chip, ChipBar, useShowOverlay} from '../../../components/ui';
import type {DateRange} from '../../../data/jobs/list';
import {listSites} from '../../../data/jobs/sites';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';
import type {JobStatus} from '../../../types/job';
import type {LocalDate} from '../../../utils/timestamp';
import {useSelectOption} from '../../shared/useSelectOption';
import {DATE_PRESETS, type DatePreset, type FilterState} from '../filter';
import CustomRangeSheet from './CustomRangeSheet';
import StatusFilterSheet from './StatusFilterSheet';

interface Props {
  filter: FilterState;
  today: LocalDate;
  onChange(change: Partial<FilterState>): void;
}

const JobFilterBar: FC<Props> = ({filter: {statuses, date, customer}, today, onChange}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const {run} = useAction();
  const showOverlay = useShowOverlay();
  const selectOption = useSelectOption();
  const preset = typeof date === 'string' ? date : null;
  const customRange = typeof date === 'string' ? null : date;

  const selectStatuses = async (): Promise<void> => {
    const selected = await showOverlay<JobStatus[]>(close => (
      <StatusFilterSheet initialStatuses={statuses} onClose={close} />
    ));
    onChange({statuses: selected ?? statuses});
  };

  const selectDate = async (): Promise<void> => {
    const option = await selectOption<DatePreset | 'custom' | null>({
      title: t('dateFilter.title'),
      selectedValue: customRange ? 'custom' : preset,
      options: [
        {value: null, label: t('dateFilter.any')},
        ...DATE_PRESETS.map(value => ({value, label: t(`dateFilter.${value}`)})),
        {value: 'custom', label: t('dateFilter.custom')},
      ],
    });
    if (option?.value === 'custom') {
      const range = await showOverlay<DateRange>(close => (
        <CustomRangeSheet initialRange={customRange ?? {from: today, to: today}} onClose={close} />
      ));
      onChange({date: range ?? date});
    } else if (option) {
      onChange({date: option.value});
    }
  };

  const selectCustomer = async (): Promise<void> => {
    const sites = await listSites(repository);
    const names = [...new Set(sites.map(site => site.customerName))].sort(format.compare);
    const option = await selectOption<string | null>({
      title: t('job.customer'),
      selectedValue: customer,
      options: [
        {value: null, label: t('common.all')},
        ...names.map(name => ({value: name, label: name})),
      ],
    });
    if (option) {
      onChange({customer: option.value});
    }
  };

  const statusLabel = statuses.map(status => t(`jobStatus.${status}`)).join(', ');
  const dateLabel = customRange
    ? `${format.day(customRange.from)} – ${format.day(customRange.to)}`
    : t(`dateFilter.${preset ?? 'title'}`);

  return (
    <ChipBar>
      <Chip
        kind="menu"
        active={statuses.length > 0}
        label={statusLabel || t('common.status')}
        onPress={() => run(selectStatuses)}
      />
      <Chip kind="menu" active={date !== null} label={dateLabel} onPress={() => run(selectDate)} />
      <Chip
        kind="menu"
        active={customer !== null}
        label={customer ?? t('job.customer')}
        onPress={() => run(selectCustomer)}
      />
    </ChipBar>
  );
};

export default JobFilterBar;
