import type {SceneName} from '../../deviceState.ts';
import {DEVICE_ROUTES} from '../../server/protocol.ts';
import {fetchBlob} from '../remote.ts';

export interface FrameOptions {
  zoom: number;
  /** Whether the torch or the flash is on. */
  isLit: boolean;
}

const LIGHT_OVERLAY = 'rgba(255, 248, 230, 0.18)';
const JPEG_QUALITY = 0.88;
/** The largest shift of a capture, as a fraction of the frame. */
const MAX_JITTER = 0.015;

const sceneCache = new Map<SceneName, ImageBitmap>();

export const loadScene = async (name: SceneName): Promise<ImageBitmap> => {
  const scene =
    sceneCache.get(name) ??
    (await createImageBitmap(await fetchBlob(`${DEVICE_ROUTES.scene}?name=${name}`)));
  sceneCache.set(name, scene);
  return scene;
};

/** Resizes `canvas` to the scene. `shift` is a fraction of the frame. */
export const drawFrame = (
  canvas: HTMLCanvasElement,
  scene: ImageBitmap,
  {zoom, isLit}: FrameOptions,
  shift: {x: number; y: number} = {x: 0, y: 0},
): void => {
  const {width, height} = scene;
  Object.assign(canvas, {width, height});
  // A software canvas encodes faster than one that must be read back from the GPU.
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error('The canvas has no 2D context');
  }
  const left = width * ((1 - zoom) / 2 + shift.x);
  const top = height * ((1 - zoom) / 2 + shift.y);
  context.drawImage(scene, left, top, width * zoom, height * zoom);
  if (isLit) {
    context.fillStyle = LIGHT_OVERLAY;
    context.fillRect(0, 0, width, height);
  }
};

const generateJitter = (): number => (Math.random() * 2 - 1) * MAX_JITTER;

/** Returns a base64 JPEG. Random framing makes its pixels differ from every other capture. */
export const captureFrame = (scene: ImageBitmap, {zoom, isLit}: FrameOptions): string => {
  const canvas = document.createElement('canvas');
  // At least twice the jitter, so that the shifted scene still covers the frame.
  const extraZoom = 3 * MAX_JITTER + generateJitter();
  drawFrame(
    canvas,
    scene,
    {zoom: zoom + extraZoom, isLit},
    {x: generateJitter(), y: generateJitter()},
  );
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace('data:image/jpeg;base64,', '');
};
