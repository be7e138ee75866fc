import {MapPin, ShieldAlert, ShieldCheck} from '../../components/icons';
import {readJobRecords} from '../../data/jobs/records';
import {hasHiddenPosition, listReportPhotos, zipOriginals} from '../../data/photos/exporting';
import {verifyPhotos} from '../../data/photos/verify';
import {useRuntime} from '../../hooks/runtime';
import {useDialogs} from '../../hooks/useDialogs';
import {useLocale, useReportLocale} from '../../hooks/useLocale';
import {useLongTask} from '../../hooks/useLongTask';
import type {Job} from '../../types/job';
import type {Photo} from '../../types/photo';

interface JobPhotoActions {
  verifyAll(): Promise<void>;
  exportOriginals(): Promise<void>;
}

const FAILED_STATES = ['altered', 'missing'] as const;

export const useJobPhotoActions = (job: Job): JobPhotoActions => {
  const {t} = useLocale();
  const reportLocale = useReportLocale(job);
  const {repository, services} = useRuntime();
  const runLongTask = useLongTask();
  const {showMessage, showQuestion} = useDialogs(t);

  const verifyAll = async (): Promise<void> => {
    const {photos} = await readJobRecords(repository, job.id);
    const result = await runLongTask(t('integrity.verifying'), monitor =>
      verifyPhotos(repository, job.id, photos, monitor),
    );
    const failureLines = FAILED_STATES.flatMap(state =>
      photos
        .filter(photo => result[state].includes(photo.id))
        .map(({number}) => `${t('report.photoNumber', {number})} · ${t(`integrity.${state}`)}`),
    );
    if (failureLines.length > 0) {
      await showMessage({
        icon: ShieldAlert,
        tone: 'red',
        title: t('integrity.someFailed'),
        text: failureLines.join('\n'),
      });
    } else if (result.intact.length === photos.length) {
      await showMessage({
        icon: ShieldCheck,
        tone: 'green',
        title: t('integrity.allIntact'),
        text: t('photos.count', {count: photos.length}),
      });
    }
  };

  /** Asks about originals whose EXIF holds a position that the record does not. Null when cancelled. */
  const selectPhotosToExport = async (): Promise<Photo[] | null> => {
    const photos = await listReportPhotos(repository, job.id);
    const numbers = photos
      .filter(hasHiddenPosition)
      .map(photo => photo.number)
      .join(', ');
    if (numbers === '') {
      return photos;
    }
    return showQuestion<Photo[] | null>(
      {
        icon: MapPin,
        tone: 'amber',
        title: t('originals.positionTitle'),
        text: t('originals.positionText', {numbers}),
      },
      [
        {value: null, label: t('common.cancel')},
        {value: photos, label: t('originals.include')},
        {
          value: photos.filter(photo => !hasHiddenPosition(photo)),
          label: t('originals.exclude'),
          variant: 'primary',
        },
      ],
    );
  };

  const exportOriginals = async (): Promise<void> => {
    const photos = await selectPhotosToExport();
    const archive =
      photos &&
      (await runLongTask(t('originals.packing'), monitor =>
        zipOriginals(repository, job.id, photos, reportLocale, monitor),
      ));
    if (!archive) {
      return;
    }
    if (archive.missing.length > 0) {
      await showMessage({
        tone: 'amber',
        title: t('integrity.missing'),
        text: t('originals.missing', {numbers: archive.missing.join(', ')}),
      });
    }
    await services.share.send(archive.file);
  };

  return {verifyAll, exportOriginals};
};
