import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import iconUrl from '../../src/assets/icon.svg?url';
import {loadFonts} from './fonts.ts';
import {setDeviceState} from './stateStore.ts';

// The icon is outside Vite's root, so index.html cannot link to it.
document.querySelector('link[rel=icon]')?.setAttribute('href', iconUrl);

await Promise.all([
  LoadSkiaWeb({locateFile: () => canvasKitUrl}),
  loadFonts(),
  setDeviceState({
    locales: [...navigator.languages],
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
]);
// Skia's modules read the global CanvasKit while they are evaluated.
const {startPreview} = await import('./preview.tsx');
await startPreview();
