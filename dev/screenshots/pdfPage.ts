import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Page} from 'playwright-core';
import {PROJECT_ROOT} from '../node/project.ts';

const readPdfJs = (fileName: string): Promise<string> =>
  readFile(join(PROJECT_ROOT, 'node_modules/pdfjs-dist/build', fileName), 'utf8');

/** Renders page `pageNumber` of `pdf` to a PNG with PDF.js, inside the browser tab `page`. */
export const renderPdfPage = async (
  page: Page,
  pdf: Buffer,
  pageNumber: number,
): Promise<Buffer> => {
  for (const fileName of ['pdf.worker.mjs', 'pdf.mjs']) {
    await page.addScriptTag({type: 'module', content: await readPdfJs(fileName)});
  }
  await page.waitForFunction(() => 'pdfjsLib' in window && 'pdfjsWorker' in window);

  const dataUrl = await page.evaluate(
    async request => {
      const pdfjs: typeof import('pdfjs-dist') = Reflect.get(window, 'pdfjsLib');
      const pdfDocument = await pdfjs.getDocument({data: atob(request.base64)}).promise;
      const pdfPage = await pdfDocument.getPage(request.pageNumber);
      const viewport = pdfPage.getViewport({scale: 1.6});
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
      await pdfPage.render({canvasContext, viewport}).promise;
      return canvas.toDataURL();
    },
    {base64: pdf.toString('base64'), pageNumber},
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
};
