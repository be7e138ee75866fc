import type {Authenticator, LocationService, PermissionService, SystemService} from './device';
import type {CameraService, GraphicsService, ImageService, PickerService} from './media';
import type {PdfService, ShareService} from './output';
import type {AssistantService, BillingService} from './pro';
import type {
  ArchiveService,
  FileService,
  HashService,
  KeyValueService,
  SqlService,
} from './storage';

export * from './device';
export * from './errors';
export * from './media';
export * from './output';
export * from './pro';
export * from './storage';

/** Everything that the app asks of the phone. The entry point hands it to `App`. */
export interface Services {
  sql: SqlService;
  keyValue: KeyValueService;
  files: FileService;
  hash: HashService;
  archive: ArchiveService;
  images: ImageService;
  graphics: GraphicsService;
  camera: CameraService;
  pickers: PickerService;
  pdf: PdfService;
  share: ShareService;
  permissions: PermissionService;
  location: LocationService;
  authenticator: Authenticator;
  system: SystemService;
  /** Null in a build that has no billing module. */
  billing: BillingService | null;
  assistant: AssistantService;
}

/** The part that the data layer uses, which needs no screen. */
export type DataServices = Pick<
  Services,
  'sql' | 'files' | 'hash' | 'archive' | 'images' | 'graphics' | 'pdf'
> & {system: Pick<SystemService, 'now' | 'utcOffset' | 'appVersion'>};
