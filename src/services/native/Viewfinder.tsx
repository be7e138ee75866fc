import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type {CameraStatus, ViewfinderProps} from '../media';
import type {Guard} from './failures';

// iPhones offer over 100×, nearly all of it enlarged pixels.
const MAX_USEFUL_ZOOM = 10;

// The default format is HEIC on iOS.
const PHOTO_OUTPUT = {
  containerFormat: 'jpeg',
  quality: 0.9,
  qualityPrioritization: 'balanced',
  targetResolution: CommonResolutions.UHD_4_3,
} as const;

const readyStatus = ({hasFlash, hasTorch, minZoom, maxZoom}: CameraDevice): CameraStatus => ({
  state: 'ready',
  hasFlash,
  hasTorch,
  minZoom,
  maxZoom: Math.min(maxZoom, MAX_USEFUL_ZOOM),
});

// Android rejects a zoom, torch or focus call as soon as a newer one replaces it.
const ignore = (): void => undefined;

interface Props extends ViewfinderProps {
  writing: Guard;
}

const Viewfinder = ({ref, active, torch, zoom, onStatus, writing}: Props): ReactElement | null => {
  const camera = useRef<CameraRef>(null);
  const output = usePhotoOutput(PHOTO_OUTPUT);
  const [device, setDevice] = useState<CameraDevice>();
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});

  // The library's hook gives undefined both while it looks and when there is no camera.
  // On the default back camera, zoom 1 is the main lens on both systems.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : setStatus({state: 'absent'})),
      () => setStatus({state: 'failed'}),
    );
  }, []);

  const report = useEffectEvent(onStatus);
  useEffect(() => {
    report(status);
  }, [status]);

  // As props, zoom and torch would send their harmless rejections to `onError`,
  // and would not be set again when the camera restarts and forgets them.
  useEffect(() => {
    if (status.state === 'ready') {
      const allowed = Math.min(Math.max(zoom, status.minZoom), status.maxZoom);
      camera.current?.controller?.setZoom(allowed).catch(ignore);
    }
  }, [status, zoom]);

  useEffect(() => {
    if (status.state === 'ready' && status.hasTorch) {
      camera.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(ignore);
    }
  }, [status, torch]);

  useImperativeHandle(
    ref,
    () => ({
      capture: flash =>
        writing(async () => {
          const flashMode = device?.hasFlash ? flash : 'off';
          return (await output.capturePhotoToFile({flashMode}, {})).filePath;
        }),
      focus: async point => camera.current?.focusTo(point).catch(ignore),
    }),
    [device, output, writing],
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      // Earlier constraints weigh more: the photo's 4:3 should set the format, not the screen's shape.
      constraints={[{resolutionBias: output}]}
      isActive={active}
      resizeMode="contain"
      // Android's default surface ignores the views that are drawn around and over it.
      implementationMode="compatible"
      onStarted={() => setStatus(readyStatus(device))}
      onStopped={() => setStatus(last => (last.state === 'ready' ? {state: 'starting'} : last))}
      onError={() => setStatus({state: 'failed'})}
    />
  );
};

export default Viewfinder;
