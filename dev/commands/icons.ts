import {mkdir, readFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';

const IOS = 'ios/Chalkline/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_POINTS = 96;
const LAYER_DP = 108;

const icon = await readFile('src/assets/icon.svg', 'utf8');

const render = (pixels: number, css = '', svg = icon): Sharp =>
  sharp(Buffer.from(svg.replace('</svg>', `<style>${css}</style></svg>`))).resize(pixels, pixels);

// Launchers show the middle two thirds of an adaptive icon's layer.
const adaptiveLayer = (scale: number, hiddenPart: string): Sharp =>
  render(
    LAYER_DP * scale,
    `#ground {x: -256px; y: -256px; width: 1536px; height: 1536px} #${hiddenPart} {display: none}`,
    icon.replace('viewBox="0 0 1024 1024"', 'viewBox="-256 -256 1536 1536"'),
  );

const launchMark = (scale: number): Sharp =>
  render(LAUNCH_POINTS * scale, '#ground, #mark {clip-path: url(#rounded)}');

const save = async (image: Sharp, path: string): Promise<void> => {
  await mkdir(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9, adaptiveFiltering: true}).toFile(path);
  console.log(path);
};

// The App Store refuses an icon with an alpha channel.
await save(render(1024).removeAlpha(), `${IOS}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
  await save(launchMark(scale), `${IOS}/LaunchMark.imageset/mark@${scale}x.png`);
}
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  await save(adaptiveLayer(scale, 'ground'), `${folder}/ic_launcher_foreground.png`);
  await save(adaptiveLayer(scale, 'mark'), `${folder}/ic_launcher_background.png`);
  await save(launchMark(scale), `${folder}/launch_mark.png`);
}
