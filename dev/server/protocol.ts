import type {ServiceErrorCode} from '../../src/services/errors.ts';

export const DEVICE_ROUTES = {
  /** PUT a `CallRequest`. */
  call: '/device/call',
  /** GET or PUT the bytes of the file in the `path` query parameter. */
  file: '/device/file',
  /** GET a JPEG of the scene in the `name` query parameter. */
  scene: '/device/scene',
} as const;

export interface CallRequest {
  method: string;
  args: unknown[];
}

/** Sent with status 200 in both cases, because browsers log any error status to the console. */
export type CallResponse = {result?: unknown} | {error: {code: ServiceErrorCode; message: string}};
