import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Browser, Page} from 'playwright-core';
import type {PdfService} from '../../src/services/index.ts';
import {createQueue} from '../../src/utils/queue.ts';
import {launchChromium} from './chromium.ts';
import type {Disk} from './disk.ts';
import {wrapErrors} from './errors.ts';

const MARGIN = {top: '15mm', right: '15mm', bottom: '15mm', left: '15mm'};
const LOAD_TIMEOUT_MS = 180_000;
const HOST = '127.0.0.1';
const ANY_FREE_PORT = 0;
const HTML_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  // Blocks every request of the page, as on a phone without a connection.
  'Content-Security-Policy': "default-src data: 'unsafe-inline'",
};

export interface ClosablePdfService extends PdfService {
  close(): Promise<void>;
}

/** Chromium writes its page objects uncompressed, so no PDF parser is needed. */
const countPages = (pdf: Buffer): number =>
  pdf.toString('latin1').match(/^<<\/Type \/Page$/gm)?.length ?? 0;

/** Serves `html` over loopback, because `page.setContent` is slow and fails for very long input. */
const loadHtml = async (page: Page, html: string): Promise<void> => {
  const server = createServer((_request, response) =>
    response.writeHead(200, HTML_HEADERS).end(html),
  );
  await once(server.listen(ANY_FREE_PORT, HOST), 'listening');
  try {
    const {port} = server.address() as AddressInfo;
    await page.goto(`http://${HOST}:${port}`, {timeout: LOAD_TIMEOUT_MS});
  } finally {
    server.close();
    server.closeAllConnections();
  }
};

const renderPdf = async (browser: Browser, html: string): Promise<Buffer> => {
  const page = await browser.newPage();
  try {
    await loadHtml(page, html);
    await page.evaluate('document.fonts.ready');
    return await page.pdf({format: 'A4', margin: MARGIN, printBackground: true});
  } finally {
    await page.close();
  }
};

/** Without `sharedBrowser`, Chromium starts at the first print and runs until `close`. */
export const createPdf = (disk: Disk, sharedBrowser?: Browser): ClosablePdfService => {
  const enqueue = createQueue();
  let ownBrowser: Browser | undefined;

  const getOwnBrowser = async (): Promise<Browser> => {
    if (!ownBrowser?.isConnected()) {
      ownBrowser = await launchChromium();
    }
    return ownBrowser;
  };

  const printHtml = async (html: string, expectedPageCount: number): Promise<string> => {
    disk.assertWritable();
    const pdf = await renderPdf(sharedBrowser ?? (await getOwnBrowser()), html);
    const pageCount = countPages(pdf);
    if (pageCount !== expectedPageCount) {
      throw new Error(`The PDF has ${pageCount} pages, expected ${expectedPageCount}`);
    }
    const path = disk.generateTempPath('pdf');
    await writeFile(path, pdf);
    return path;
  };

  return {
    print: wrapErrors((html, pageCount) => enqueue(() => printHtml(html, pageCount))),
    close: () => enqueue(async () => ownBrowser?.close()),
  };
};
