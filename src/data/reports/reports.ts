import {v4 as uuid} from 'uuid';
import {loadTextMeasure} from '../../drawing/fonts';
import {getLocale} from '../../i18n/locale';
import {buildDocument, selectPrintedPhotos} from '../../reports/document';
import {renderHtml} from '../../reports/html';
import type {ReportPage} from '../../reports/model';
import {listImagePaths, paginate} from '../../reports/paginate';
import type {OutgoingFile} from '../../services';
import type {Report, ReportType} from '../../types/report';
import {NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {isDiskFull} from '../describeError';
import {readJobRecords} from '../jobs/records';
import {makeCopies, MAX_COPY_TRIES} from '../photos/copies';
import {verifyPhotos} from '../photos/verify';
import {DomainError} from '../domainError';
import {removeTempPath} from '../tempFiles';
import {outgoingCopy} from '../outgoing';
import {readLogo} from '../settings/logo';
import {hashContent} from '../signatures/contentHash';
import {reportTable} from '../tables';
import type {Repository} from '../repository';
import {generateFilePath} from '../writePath';

export interface ReportRequest {
  jobId: string;
  type: ReportType;
  language: string;
  companyName: string | null;
  technicianName: string | null;
}

/** The whole report crosses to the print engine as one string, which a phone must hold in memory. */
export const MAX_REPORT_PHOTOS = 500;

/** The pages that the preview draws and the PDF prints. */
export const layOutReport = async (
  repository: Repository,
  {jobId, language, ...request}: ReportRequest,
): Promise<{title: string; pages: ReportPage[]}> => {
  const records = await readJobRecords(repository, jobId);
  const document = buildDocument({
    ...request,
    records,
    locale: getLocale(language),
    logo: await readLogo(repository),
    contentHash: await hashContent(repository, records),
    now: repository.now(),
  });
  return {
    title: document.title,
    pages: paginate(document, await loadTextMeasure(repository.services.graphics)),
  };
};

/** A copy that has gone missing is left out, so that it cannot block every report of its job. */
const readImages = async (
  repository: Repository,
  paths: readonly string[],
): Promise<Map<string, string>> => {
  const {files} = repository.services;
  const images = new Map<string, string>();
  for (const path of paths) {
    if (await files.size(repository.resolvePath(path))) {
      images.set(path, await files.readBase64(repository.resolvePath(path)));
    }
  }
  return images;
};

/** Rechecks the originals, prints, and stores the PDF. Null if cancelled; a failure leaves no record. */
export const createReport = async (
  repository: Repository,
  request: ReportRequest,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<Report | null> => {
  const {graphics, pdf, files} = repository.services;
  const {jobId, type, language} = request;
  const photos = selectPrintedPhotos(await readJobRecords(repository, jobId), type);
  if (photos.length > MAX_REPORT_PHOTOS) {
    throw new DomainError('tooManyPhotos', {limit: MAX_REPORT_PHOTOS});
  }
  // The last shots of a series may still be waiting for their copies.
  for (const photo of photos.filter(p => !p.basePath && p.copyTries < MAX_COPY_TRIES)) {
    await makeCopies(repository, photo.id).catch(error =>
      isDiskFull(error) ? Promise.reject(error) : undefined,
    );
  }
  await verifyPhotos(repository, jobId, photos, monitor);
  if (monitor.isCancelled()) {
    return null;
  }

  const {title, pages} = await layOutReport(repository, request);
  const html = renderHtml({
    title,
    language,
    pages,
    images: await readImages(repository, listImagePaths(pages)),
    fonts: {regular: await graphics.fontBase64('regular'), bold: await graphics.fontBase64('bold')},
  });
  const from = await pdf.print(html, pages.length);
  if (monitor.isCancelled()) {
    await removeTempPath(repository, from);
    return null;
  }

  const report: Report = {
    id: uuid(),
    jobId,
    type,
    language,
    filePath: generateFilePath('reports', 'pdf'),
    pageCount: pages.length,
    bytes: (await files.size(from)) ?? 0,
    createdAt: repository.now(),
  };
  await repository.commit([jobId], sql => reportTable.insert(sql, report), [
    {from, path: report.filePath},
  ]);
  return report;
};

/** A copy under a readable name, in the report's own language. */
export const prepareReportShare = (
  repository: Repository,
  report: Report,
): Promise<OutgoingFile> => {
  const locale = getLocale(report.language);
  return outgoingCopy(repository, report.filePath, {
    jobId: report.jobId,
    locale,
    kind: locale.t(`reportTypes.${report.type}`),
    at: report.createdAt,
    extension: 'pdf',
  });
};

export const deleteReport = (repository: Repository, report: Report): Promise<void> =>
  repository.commit([report.jobId], sql => reportTable.remove(sql, report.id));
