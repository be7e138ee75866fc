import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

const POINTS_PER_MILLIMETRE = 72 / 25.4;
const JPEG_STREAM_HEADER = /\/DCTDecode[^>]*?\/Length (\d+)>> stream\n/g;

/** The embedded JPEG files, byte for byte. pdfjs-dist exposes only their decoded pixels. */
const extractJpegs = bytes =>
  [...bytes.toString('latin1').matchAll(JPEG_STREAM_HEADER)].map(match => {
    const start = match.index + match[0].length;
    return bytes.subarray(start, start + Number(match[1]));
  });

/** Parses a PDF. In `text`, each run of whitespace is one space. */
export const parsePdf = bytes => {
  const json = execFileSync(process.execPath, [join(__dirname, 'pdfToJson.mjs')], {
    input: bytes,
    encoding: 'utf8',
  });
  const pages = JSON.parse(json).map(({width, height, ...page}) => ({
    ...page,
    sizeMm: [width, height].map(points => Math.round(points / POINTS_PER_MILLIMETRE)),
  }));
  return {
    pages,
    text: pages.map(page => page.text).join(' '),
    images: pages.flatMap(page => page.images),
    jpegs: extractJpegs(bytes),
  };
};
