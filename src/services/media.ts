import type {SkData, Skia} from '@shopify/react-native-skia';
import type {ComponentType, Ref} from 'react';

export interface ScaleOptions {
  /** The longer side in pixels. Smaller pictures keep their size. */
  longEdge: number;
  /** JPEG lays transparent parts over white; PNG keeps them. */
  format: 'jpeg' | 'png';
  /** 1 to 100. */
  quality: number;
}

export interface ScaledImage {
  /** A new temporary file, which the caller moves or removes. */
  path: string;
  width: number;
  height: number;
}

export interface ImageService {
  /** Decodes off the JS thread and gives an upright copy without EXIF. */
  scale(path: string, options: ScaleOptions): Promise<ScaledImage>;
}

export type SkiaApi = typeof Skia;
export type FontWeight = 'regular' | 'bold' | 'black';

/** Skia, and the two ways in which bytes reach it. */
export interface GraphicsService {
  readonly skia: SkiaApi;
  /** A file's bytes, which the caller disposes. Rejects for a missing file. */
  fileData(path: string): Promise<SkData>;
  /** The bundled Lato file of that weight. */
  fontBase64(weight: FontWeight): Promise<string>;
}

export type FlashMode = 'off' | 'auto' | 'on';

export type CameraStatus =
  | {state: 'starting' | 'absent' | 'failed'}
  | {state: 'ready'; hasFlash: boolean; hasTorch: boolean; minZoom: number; maxZoom: number};

export interface ViewfinderHandle {
  /** Takes a JPEG without a position and gives its temporary path. */
  capture(flash: FlashMode): Promise<string>;
  /** The point is in the viewfinder's own layout coordinates. Never rejects. */
  focus(point: {x: number; y: number}): Promise<void>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  active: boolean;
  torch: boolean;
  /** 1 is the main lens without magnification. */
  zoom: number;
  onStatus(status: CameraStatus): void;
}

export interface CameraService {
  /** Fills its parent and shows the whole frame. Mount it only with the camera permission granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PickedFile {
  /** A temporary copy of the unchanged bytes. The file may be missing or empty. */
  path: string;
  /** For messages only: its ending says nothing about the format. */
  name: string;
}

export interface MomentPickerProps {
  mode: 'date' | 'time';
  /** Read and answered in the phone's own time zone. */
  value: Date;
  /** A BCP 47 tag. */
  locale: string;
  /** For screen readers. */
  label: string;
  /** The value as text, for systems whose picker is a dialog behind a button of ours. */
  text: string;
  onChange(value: Date): void;
}

export interface PickerService {
  /** None when cancelled. */
  photos(selection: 'one' | 'many'): Promise<PickedFile[]>;
  /** Any file; null when cancelled. */
  document(): Promise<PickedFile | null>;
  /** Removes every temporary copy that the pickers have made. */
  release(): Promise<void>;
  /** A control that shows a date or a time and lets the system's picker change it. */
  MomentPicker: ComponentType<MomentPickerProps>;
}
