import {defectSchema, materialSchema, readingSchema} from '../types/findings';
import {jobSchema, timeEntrySchema} from '../types/job';
import {photoSchema} from '../types/photo';
import {logoSchema, reportSchema, signatureSchema} from '../types/report';
import {defineTable} from './table';

export const jobTable = defineTable('jobs', jobSchema);
export const timeEntryTable = defineTable('timeEntries', timeEntrySchema);
export const photoTable = defineTable('photos', photoSchema);
/** A defect's photos are rows of `defectPhotos`. */
export const defectTable = defineTable('defects', defectSchema.omit({photoIds: true}));
export const readingTable = defineTable('readings', readingSchema);
export const materialTable = defineTable('materials', materialSchema);
export const signatureTable = defineTable('signatures', signatureSchema);
export const reportTable = defineTable('reports', reportSchema);
export const logoTable = defineTable('logo', logoSchema);
