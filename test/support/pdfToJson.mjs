// Reads a PDF from stdin and prints its pages as JSON. It runs in its own process because
// pdfjs-dist is an ES module, which Jest cannot load.
import {buffer} from 'node:stream/consumers';
import {getDocument, OPS, Util, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each image's pixel size, and the matrix that maps its unit square to the page. */
const listImages = async page => {
  const {fnArray, argsArray} = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.restore) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, argsArray[index]);
    } else if (operator === OPS.paintImageXObject) {
      const [, width, height] = argsArray[index];
      images.push({width, height, matrix});
    }
  }
  return images;
};

const readPage = async page => {
  const {width, height} = page.getViewport({scale: 1});
  const {items} = await page.getTextContent({disableNormalization: true});
  const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
  return {width, height, text: text.replace(/\s+/g, ' '), images: await listImages(page)};
};

const printPages = async () => {
  const data = new Uint8Array(await buffer(process.stdin));
  const document = await getDocument({data, verbosity: VerbosityLevel.ERRORS}).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  await document.destroy();
  process.stdout.write(JSON.stringify(pages));
};

printPages();
