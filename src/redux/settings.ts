import {createAction, createReducer, type Reducer} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {Brush} from '../drawing/touch';
import {timestampField} from '../types/fields';
import {MARKUP_COLORS, LINE_WEIGHTS, TOOLS} from '../types/markup';
import {REPORT_TYPES, type ReportType} from '../types/report';
import {portableSettingsSchema, type PortableSettings} from '../types/settings';
import type {Timestamp} from '../utils/timestamp';

export interface Settings extends PortableSettings {
  lockEnabled: boolean;
  isPro: boolean;
  purchaseToken: string | null;
  lastBackupAt: Timestamp | null;
  /** Whether photos get a position. */
  photoLocation: boolean;
  /** The markup tool, colour and width that were used last. */
  brush: Brush;
  /** The report type that was selected last. */
  reportType: ReportType;
}

export const DEFAULT_BRUSH: Brush = {tool: 'arrow', color: MARKUP_COLORS[0], weight: 'medium'};

const {shape: portable} = portableSettingsSchema;

/** A bad field falls back by itself and leaves the others alone. `language` is the phone's. */
export const readSettings = (stored: object | undefined, language: string): Settings =>
  z
    .object({
      companyName: portable.companyName.catch(null),
      technicianName: portable.technicianName.catch(null),
      appLanguage: portable.appLanguage.catch(language),
      reportLanguage: portable.reportLanguage.catch(language),
      // Absent is off, but damaged is on: an error never unlocks.
      lockEnabled: z.boolean().catch(stored !== undefined),
      isPro: z.boolean().catch(false),
      purchaseToken: z.string().nullable().catch(null),
      lastBackupAt: timestampField.nullable().catch(null),
      reportType: z.enum(REPORT_TYPES).catch('full'),
      photoLocation: z.boolean().catch(false),
      brush: z
        .object({tool: z.enum(TOOLS), color: z.enum(MARKUP_COLORS), weight: z.enum(LINE_WEIGHTS)})
        .catch(DEFAULT_BRUSH),
    })
    .parse({...stored});

export const settingsChanged = createAction<Partial<Settings>>('settings/changed');

export const createSettingsReducer = (initial: Settings): Reducer<Settings> =>
  createReducer(initial, builder =>
    builder.addCase(settingsChanged, (state, {payload}) => ({...state, ...payload})),
  );
