import {createAction, createReducer, type Reducer} from '@reduxjs/toolkit';
import {z} from 'zod';

const draftSchema = z.object({
  screen: z.string(),
  params: z.record(z.string(), z.string().optional()),
  values: z.record(z.string(), z.unknown()),
});

/** What is typed into the open form. After a kill the app opens on that form again, so there is never a second. */
export type FormDraft = z.infer<typeof draftSchema>;

export interface DraftState {
  form: FormDraft | null;
}

export const readDraft = (stored: object | undefined): DraftState =>
  z.object({form: draftSchema.nullable().catch(null)}).parse({...stored});

export const draftChanged = createAction<FormDraft | null>('draft/changed');

export const createDraftReducer = (initial: DraftState): Reducer<DraftState> =>
  createReducer(initial, builder =>
    builder.addCase(draftChanged, (state, {payload}) => {
      state.form = payload;
    }),
  );
