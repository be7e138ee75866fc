import {z} from 'zod';
import {idField, pathField, sha256Field, timestampField} from '../../types/fields';
import {jobRecordsSchema, type JobRecords} from '../../types/jobRecords';
import {logoSchema} from '../../types/report';
import {portableSettingsSchema} from '../../types/settings';

export const BACKUP_FORMAT = 'chalkline-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST = 'manifest.json';
export const MANIFEST_CHECKSUM = 'manifest.sha256';
export const jobEntry = (jobId: string): string => `jobs/${jobId}.json`;

export const BACKUP_LIMITS = {entries: 1_000_000, fileMegabytes: 200, jsonMegabytes: 64} as const;

/** Each file's checksum at the time of export. Null: the file was already missing then. */
const checksumsSchema = z.record(pathField, sha256Field.nullable());
export type Checksums = z.infer<typeof checksumsSchema>;

/** The part of the manifest that every version has. */
export const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = versionSchema.extend({
  appVersion: z.string(),
  exportedAt: timestampField,
  settings: portableSettingsSchema,
  logo: logoSchema.nullable(),
  files: checksumsSchema,
  /** Oldest first, each with the checksum of its JSON file. */
  jobs: z.array(z.object({id: idField, sha256: sha256Field})),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const jobEntrySchema = jobRecordsSchema.extend({files: checksumsSchema});
export type JobEntry = z.infer<typeof jobEntrySchema>;

/** The records with every file path passed through `map`. */
export const mapPaths = (records: JobRecords, map: (path: string) => string): JobRecords => ({
  ...records,
  photos: records.photos.map(photo => ({
    ...photo,
    originalPath: map(photo.originalPath),
    basePath: photo.basePath && map(photo.basePath),
    reportPath: photo.reportPath && map(photo.reportPath),
    thumbPath: photo.thumbPath && map(photo.thumbPath),
    workingPath: photo.workingPath && map(photo.workingPath),
  })),
  signatures: records.signatures.map(signed => ({...signed, imagePath: map(signed.imagePath)})),
  reports: records.reports.map(report => ({...report, filePath: map(report.filePath)})),
});

export const listFilePaths = (records: JobRecords): string[] => {
  const paths: string[] = [];
  mapPaths(records, path => {
    paths.push(path);
    return path;
  });
  return paths;
};
