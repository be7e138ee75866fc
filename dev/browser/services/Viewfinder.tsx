import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {
  ServiceError,
  type CameraService,
  type CameraStatus,
  type ViewfinderProps,
} from '../../../src/services/index.ts';
import {deviceStateSchema, type DeviceState} from '../../deviceState.ts';
import {useObservable} from '../observable.ts';
import {remote} from '../remote.ts';
import {deviceState, updateDeviceState} from '../stateStore.ts';
import {captureFrame, drawFrame, loadScene} from './cameraFrame.ts';

declare global {
  interface Window {
    /** A file in the temporary directory that the next capture returns instead of the scene. */
    nextCapturePath?: string;
  }
}

const CAPABILITIES = {hasFlash: true, hasTorch: true, minZoom: 1, maxZoom: 8};
const SCENES = deviceStateSchema.shape.scene.options;
const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

const advanceScene = ({scene, cycleScenes}: DeviceState): Partial<DeviceState> =>
  cycleScenes ? {scene: SCENES[(SCENES.indexOf(scene) + 1) % SCENES.length]} : {};

/** The previous scene stays until the next one has loaded. */
const useScene = (name: DeviceState['scene']): {scene?: ImageBitmap; hasFailed?: boolean} => {
  const [result, setResult] = useState({});
  useEffect(() => {
    let isCurrent = true;
    loadScene(name).then(
      scene => isCurrent && setResult({scene}),
      () => isCurrent && setResult({hasFailed: true}),
    );
    return () => {
      isCurrent = false;
    };
  }, [name]);
  return result;
};

interface Props extends ViewfinderProps {
  tempDirectory: string;
}

const Viewfinder = ({ref, active, torch, zoom, onStatus, tempDirectory}: Props): ReactElement => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const device = useObservable(deviceState);
  const {scene, hasFailed} = useScene(device.scene);
  const allowedZoom = Math.min(Math.max(zoom, CAPABILITIES.minZoom), CAPABILITIES.maxZoom);
  const hardwareState = hasFailed ? 'failed' : device.camera;
  const state = hardwareState === 'ready' && !(active && scene) ? 'starting' : hardwareState;

  const reportStatus = useEffectEvent((status: CameraStatus) => onStatus(status));
  useEffect(() => {
    reportStatus(state === 'ready' ? {state, ...CAPABILITIES} : {state});
  }, [state]);

  useEffect(() => {
    if (canvas.current && scene) {
      drawFrame(canvas.current, scene, {zoom: allowedZoom, isLit: torch});
    }
  }, [scene, allowedZoom, torch]);

  useImperativeHandle(ref, () => ({
    capture: async flash => {
      if (state !== 'ready' || !scene) {
        throw new ServiceError('failed', `Cannot capture while the camera state is "${state}"`);
      }
      const {nextCapturePath} = window;
      if (nextCapturePath) {
        window.nextCapturePath = undefined;
        return nextCapturePath;
      }
      const path = `${tempDirectory}/${crypto.randomUUID()}.jpg`;
      const jpeg = captureFrame(scene, {zoom: allowedZoom, isLit: torch || flash === 'on'});
      await remote.files.writeBase64(path, jpeg);
      await updateDeviceState(advanceScene);
      return path;
    },
    // The scenes are in focus everywhere.
    focus: async () => undefined,
  }));

  return (
    <canvas
      ref={canvas}
      data-testid="viewfinder"
      hidden={hardwareState !== 'ready'}
      style={CANVAS_STYLE}
    />
  );
};

export const createCamera = (tempDirectory: string): CameraService => ({
  Viewfinder: props => <Viewfinder {...props} tempDirectory={tempDirectory} />,
});
