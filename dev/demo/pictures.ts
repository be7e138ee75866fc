import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {deviceStateSchema, type SceneName} from '../deviceState.ts';
import {PROJECT_ROOT} from '../node/project.ts';

export const LOGO_FILE = 'logo.png';
export const SCORCH_CLOSE_UP_FILE = 'scorch-close-up.jpg';

// No text, so that the result does not depend on the installed fonts.
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 96 96">
  <path d="M48 6 88 36v52H8V36z" fill="#12395B" stroke="#12395B" stroke-width="8" stroke-linejoin="round"/>
  <path d="M55 22 29 57h16l-5 26 27-37H51z" fill="#FFC531"/>
</svg>`;

/** Centred on the scorch mark of `fuse-board-old`, rendered at twice its size. */
const SCORCH_REGION = {left: 888, top: 1312, width: 1200, height: 1600};
const SVG_DPI = 72;
const JPEG_OPTIONS = {quality: 88};

export const getSceneFile = (scene: SceneName): string => `${scene}.jpg`;

const openScene = (scene: SceneName, scale: number = 1): Sharp =>
  sharp(join(PROJECT_ROOT, 'dev/scenes', `${scene}.svg`), {density: SVG_DPI * scale});

const PICTURES = new Map<string, Sharp>([
  [LOGO_FILE, sharp(Buffer.from(LOGO_SVG)).png()],
  [SCORCH_CLOSE_UP_FILE, openScene('fuse-board-old', 2).extract(SCORCH_REGION).jpeg(JPEG_OPTIONS)],
  ...deviceStateSchema.shape.scene.options.map(
    scene => [getSceneFile(scene), openScene(scene).jpeg(JPEG_OPTIONS)] as const,
  ),
]);
const renderCache = new Map<string, Promise<Buffer>>();

/** Rasterises each picture once per process. */
export const renderDemoPicture = (file: string): Promise<Buffer> => {
  const bytes = renderCache.get(file) ?? PICTURES.get(file)?.toBuffer();
  if (!bytes) {
    throw new Error(`There is no demo picture named ${file}`);
  }
  renderCache.set(file, bytes);
  return bytes;
};

/** Writes those of `files` that name a demo picture, and ignores the others. */
export const writeDemoPictures = async (
  outputDirectory: string,
  files: readonly (string | undefined)[],
): Promise<void> => {
  const demoFiles = [...PICTURES.keys()].filter(file => files.includes(file));
  await Promise.all(
    demoFiles.map(async file =>
      writeFile(join(outputDirectory, file), await renderDemoPicture(file)),
    ),
  );
};
