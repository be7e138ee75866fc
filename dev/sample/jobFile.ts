import {z} from 'zod';

// These schemas check only the structure. The app's form schemas check the values, item by item.

const textField = z
  .union([z.string(), z.number()], 'Expected a string or a number')
  .nullish()
  .transform(value => String(value ?? ''));
const decimalField = z.union([z.number(), textField], 'Expected a string or a number');
/** An ISO date and time. Without an offset it is in the device's time zone. */
const timeField = z.string().nullish();
/** An index into `photos`. */
const photoIndexField = z.coerce.number<number>().int().nonnegative();

const createListField = <Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodDefault<z.ZodArray<z.ZodObject<Shape>>> => z.array(z.object(shape)).default([]);

const settingsSchema = z.object({
  appLanguage: z.string().optional(),
  reportLanguage: z.string().optional(),
  companyName: textField,
  technicianName: textField,
  logo: textField,
});

/** A job as it would be typed into the forms. Each `at` is the time of entry, by default now. */
export const jobFileSchema = z.object({
  settings: settingsSchema.optional(),
  job: z.object({
    title: textField,
    customerName: textField,
    siteAddress: textField,
    contactName: textField,
    contactPhone: textField,
    contactEmail: textField,
    projectNumber: textField,
    notes: textField,
    workDone: textField,
    reportLanguage: z.string().nullish(),
    at: timeField,
    completedAt: timeField,
  }),
  timeEntries: createListField({
    startedAt: textField,
    endedAt: timeField,
    /** The app marks an entry from the form as edited. */
    source: z.enum(['form', 'timer']).default('form'),
  }),
  photos: createListField({
    file: z.string(),
    category: z.string().default('work'),
    comment: textField,
    source: z.enum(['library', 'camera']).default('library'),
    /** The photo that this one pairs with. Only camera photos can be paired. */
    before: photoIndexField.optional(),
    arrow: z.object({from: z.unknown(), to: z.unknown()}).nullish(),
    /** Shapes in the app's own format. */
    markup: z.array(z.unknown()).default([]),
    at: timeField,
  }),
  defects: createListField({
    title: textField,
    description: textField,
    severity: z.string().default('minor'),
    status: z.string().default('open'),
    photos: z.array(photoIndexField).default([]),
    at: timeField,
  }),
  readings: createListField({
    name: textField,
    value: decimalField,
    unit: textField,
    note: textField,
    photo: photoIndexField.optional(),
    at: timeField,
  }),
  materials: createListField({
    name: textField,
    partNumber: textField,
    quantity: decimalField.default(1),
    unit: textField.default('piece'),
  }),
  signatures: createListField({
    signerName: textField,
    role: z.string().default('customer'),
    at: timeField,
  }),
});

export type JobFile = z.output<typeof jobFileSchema>;
export type JobFileInput = z.input<typeof jobFileSchema>;
export type JobFileSettings = z.output<typeof settingsSchema>;
