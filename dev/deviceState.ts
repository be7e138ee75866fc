import {z} from 'zod';

const permissionSchema = z.enum(['granted', 'askable', 'refused', 'unavailable']);

/** Everything that the phone or its user decides. The stand-ins read it on every call. */
export const deviceStateSchema = z.strictObject({
  diskFull: z.boolean(),
  /** Added to the computer's clock. */
  clockOffsetMs: z.number(),
  /** An IANA name such as `Europe/Berlin`. */
  timeZone: z.string(),
  /** The phone's languages, best first. The browser sets these and `timeZone` at launch. */
  locales: z.array(z.string()),
  connected: z.boolean(),
  camera: z.enum(['ready', 'absent', 'failed']),
  /** The name of the file in `dev/scenes` that the camera shows. */
  scene: z.enum(['fuse-board-old', 'fuse-board-new', 'boiler', 'meter', 'cracked-pipe']),
  /** Whether each capture moves `scene` on to the next one. */
  cycleScenes: z.boolean(),
  cameraPermission: permissionSchema,
  locationPermission: permissionSchema,
  libraryPermission: z.enum(['granted', 'refused']),
  /** The state that an `askable` permission takes when the app requests it. */
  permissionAnswer: z.enum(['granted', 'askable', 'refused']),
  /** A `stale` fix is 40 minutes old. */
  position: z.enum(['fresh', 'stale', 'none']),
  authentication: z.enum(['pass', 'fail', 'error', 'noPasscode']),
  saveResult: z.enum(['saved', 'cancelled']),
  /** Read once, at launch. */
  hasBillingModule: z.boolean(),
  /** `refused` rejects. `slow` is `purchased` after a delay. */
  purchaseResult: z.enum(['purchased', 'cancelled', 'unavailable', 'refused', 'slow']),
  /** Whether the store account owns the unlock. A purchase sets it. */
  ownsPro: z.boolean(),
  /** `late` resolves after the app's timeout. */
  assistant: z.enum(['works', 'unsupported', 'fails', 'late']),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type SceneName = DeviceState['scene'];

export const createDefaultState = (): DeviceState => ({
  diskFull: false,
  clockOffsetMs: 0,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  locales: ['en-GB'],
  connected: true,
  camera: 'ready',
  scene: 'fuse-board-old',
  cycleScenes: true,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  libraryPermission: 'granted',
  permissionAnswer: 'granted',
  position: 'fresh',
  authentication: 'pass',
  saveResult: 'saved',
  hasBillingModule: true,
  purchaseResult: 'purchased',
  ownsPro: false,
  assistant: 'works',
});

/** The device's clock, in epoch milliseconds. */
export const getDeviceTime = (state: DeviceState): number => Date.now() + state.clockOffsetMs;
