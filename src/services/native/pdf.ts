import type {PDFOptions, PDFResult} from 'react-native-html-to-pdf';
import {v4 as uuid} from 'uuid';
import {createQueue} from '../../utils/queue';
import {withTimeout} from '../../utils/timeout';
import type {PdfService} from '../output';
import type {Disk} from './files';
import {nameOf} from './paths';

// A4 with 15 mm margins, in points. Android takes whole points and its margins only from CSS;
// iOS takes its margins only from `padding`, and paints the paper beige unless told otherwise.
const PAPER = {
  android: {cssMargin: '15mm', options: {width: 595, height: 842}},
  ios: {
    cssMargin: '0',
    options: {
      width: 595.28,
      height: 841.89,
      padding: 42.52,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    },
  },
};

// Longer than the Android library's own limit, after which it accepts the next call.
export const PRINT_TIMEOUT_MS = 180_000;
const PDF_START = {base64: 'JVBERi0=', range: {position: 0, length: '%PDF-'.length}};

// Anything before the doctype would put the page in quirks mode.
const withPageMargin = (html: string, margin: string): string =>
  html.replace(/^(\s*<!doctype[^>]*>)?/i, `$1<style>@page{margin:${margin}}</style>`);

export const createPdf = (
  generatePDF: (options: PDFOptions) => Promise<PDFResult>,
  disk: Disk,
  platform: keyof typeof PAPER,
): PdfService => {
  // During a print, Android refuses a second call and iOS drops the first.
  const enqueue = createQueue();
  const {cssMargin, options} = PAPER[platform];

  const verify = async (result: PDFResult, fileName: string, pageCount: number): Promise<void> => {
    // Android adds digits to the name.
    if (!nameOf(result.filePath).startsWith(fileName)) {
      throw new Error('The printer answered with another document');
    }
    if ((await disk.readBase64(result.filePath, PDF_START.range)) !== PDF_START.base64) {
      throw new Error('The printed file is not a PDF');
    }
    // The count arrives as a string, whatever its type says.
    if (Number(result.numberOfPages) !== pageCount) {
      throw new Error(`Printed ${result.numberOfPages} pages instead of ${pageCount}`);
    }
  };

  const print: PdfService['print'] = async (html, pageCount) => {
    const fileName = uuid();
    const result = await withTimeout(
      generatePDF({...options, fileName, html: withPageMargin(html, cssMargin)}),
      PRINT_TIMEOUT_MS,
    );
    try {
      await verify(result, fileName, pageCount);
    } catch (error) {
      await disk.remove(result.filePath);
      throw error;
    }
    return result.filePath;
  };

  return {print: (html, pageCount) => enqueue(() => disk.writing(() => print(html, pageCount)))};
};
