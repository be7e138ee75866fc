import fs from 'node:fs';
import {createPdf, PRINT_TIMEOUT_MS} from '../../../src/services/native/pdf';
import {phoneDisk} from './phoneDisk';

const HTML = '<!DOCTYPE html><html><body>$1</body></html>';

const setUp = ({platform = 'android', content = '%PDF-1.4', name = undefined} = {}) => {
  const {disk, cache, fill} = phoneDisk();
  const generate = jest.fn(async ({fileName}) => {
    const filePath = `${cache}/${name ?? fileName}4711.pdf`;
    fs.writeFileSync(filePath, content);
    return {filePath, numberOfPages: '2'};
  });
  return {pdf: createPdf(generate, disk, platform), generate, cache, fill};
};

afterEach(() => jest.useRealTimers());

test('Android gets A4 in whole points and its margins from CSS', async () => {
  const {pdf, generate} = setUp();
  expect(fs.readFileSync(await pdf.print(HTML, 2), 'utf8')).toBe('%PDF-1.4');
  expect(generate).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    fileName: expect.any(String),
    html: '<!DOCTYPE html><style>@page{margin:15mm}</style><html><body>$1</body></html>',
  });
});

test('iOS gets white A4 paper and its margins from padding alone', async () => {
  const {pdf, generate} = setUp({platform: 'ios'});
  await pdf.print(HTML, 2);
  const [{width, height, padding, bgColor, html}] = generate.mock.calls[0];
  const millimetres = [width, height, padding].map(points => ((points * 25.4) / 72).toFixed(1));
  expect(millimetres).toEqual(['210.0', '297.0', '15.0']);
  expect(bgColor).toBe('#FFFFFF');
  expect(html).toContain('@page{margin:0}');
});

test.each([
  ['2 pages instead of 3', {}, 3],
  ['not a PDF', {content: ''}, 2],
  ['another document', {name: 'earlier'}, 2],
])('a wrong result is refused and removed: %s', async (message, printer, pageCount) => {
  const {pdf, cache} = setUp(printer);
  await expect(pdf.print(HTML, pageCount)).rejects.toThrow(message);
  expect(fs.readdirSync(cache)).toEqual([]);
});

test('a print waits for the one before it, until that is given up', async () => {
  jest.useFakeTimers();
  const {pdf, generate} = setUp();
  generate.mockReturnValueOnce(new Promise(() => {}));
  const stuck = pdf.print(HTML, 2).catch(error => error);
  const next = pdf.print(HTML, 2);

  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);
  expect(generate).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await stuck).toMatchObject({code: 'failed'});
  expect(fs.existsSync(await next)).toBe(true);
});

test('a print that fails on a full disk says so', async () => {
  const {pdf, generate, fill} = setUp();
  fill();
  generate.mockRejectedValue({code: 'PDF_WRITE_FAILED', message: 'Please retry'});
  await expect(pdf.print(HTML, 2)).rejects.toMatchObject({code: 'diskFull'});
});
