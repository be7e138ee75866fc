import type {Job} from '../../types/job';
import {normalizeLine, truncateText} from '../../utils/text';
import {PAGE, type Row} from '../model';
import {createCell, createImage, createText} from '../parts';
import type {ReportSource} from '../source';

const MAX_LOGO_SIZE = {width: 160, height: 46};
const REPORT_INFO_SHARE = 0.32;
const MAX_JOB_REFERENCE_LENGTH = 34;
/** A longer company name is set in small type, because the header repeats on every page. */
const MAX_LARGE_NAME_LENGTH = 60;

/** Identifies the job on a loose page. The key data on page 1 has the untruncated value. */
const formatJobReference = ({projectNumber, title}: Job): string => {
  const reference = normalizeLine(projectNumber ?? title);
  const truncated = truncateText(reference, MAX_JOB_REFERENCE_LENGTH);
  return truncated === reference ? reference : `${truncated.trimEnd()}…`;
};

export const buildPageHeader = (
  {locale: {t}, type, logo, companyName, records}: ReportSource,
  pageNumber: number,
  pageCount: number,
): Row => {
  const logoImage = logo && createImage(logo.path, logo, MAX_LOGO_SIZE);
  const logoShare = logoImage ? (logoImage.width + PAGE.columnGap) / PAGE.width : 0;
  const name = normalizeLine(companyName ?? '');
  const nameStyle = name.length > MAX_LARGE_NAME_LENGTH ? 'label' : 'heading';
  const reportInfo = [
    createText(t(`reportTypes.${type}`), 'strong'),
    createText(formatJobReference(records.job), 'note'),
    createText(t('report.page', {page: pageNumber, total: pageCount}), 'note'),
  ];
  return {
    cells: [
      createCell(logoShare, [logoImage]),
      createCell(1 - logoShare - REPORT_INFO_SHARE, [createText(name, nameStyle)]),
      createCell(REPORT_INFO_SHARE, reportInfo, 'right'),
    ],
    above: 0,
    below: 10,
    rule: 'rule',
  };
};
