import {
  REPORT_COLORS,
  PAGE,
  TEXT_STYLES,
  type Cell,
  type ImageItem,
  type Item,
  type ReportPage,
  type Row,
} from './model';

export interface PrintJob {
  title: string;
  language: string;
  pages: readonly ReportPage[];
  /** Base64, by path. */
  images: ReadonlyMap<string, string>;
  /** Base64. */
  fonts: {regular: string; bold: string};
}

const CSS_WEIGHTS = {regular: 400, bold: 700} as const;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const renderStyleSheet = (fonts: PrintJob['fonts']): string =>
  [
    ...(['regular', 'bold'] as const).map(
      weight =>
        `@font-face{font-family:Report;font-weight:${CSS_WEIGHTS[weight]};font-display:swap;` +
        `src:url(data:font/ttf;base64,${fonts[weight]})}`,
    ),
    '*{box-sizing:border-box}',
    // Lines are measured without kerning, and ligatures would corrupt text copied from the PDF.
    'body{margin:0;font-family:Report,sans-serif;font-kerning:none;font-variant-ligatures:none;' +
      'text-rendering:geometricPrecision;-webkit-text-size-adjust:none}',
    // The printable width differs between print engines. Any excess is added to the side margins.
    `section{max-width:${PAGE.width}px;margin:0 auto}`,
    'section+section{page-break-before:always;break-before:page}',
    '.row{display:flex}',
    // Each paragraph is one measured line. Wrapping it again would change the page's height.
    'p{margin:0;white-space:pre}',
    'img{display:block;max-width:100%}',
    `.line{border-top:1px solid ${REPORT_COLORS.soft}}`,
    ...Object.entries(TEXT_STYLES).map(
      ([name, {size, height, weight, color}]) =>
        `.${name}{font-size:${size}px;line-height:${height}px;height:${height}px;` +
        `font-weight:${CSS_WEIGHTS[weight]};color:${color}}`,
    ),
  ].join('\n');

const renderImage = ({path, width, height, pictureHeight}: ImageItem, base64: string): string => {
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return (
    `<img alt="" width="${width}" height="${pictureHeight}" ` +
    `style="margin-top:${height - pictureHeight}px" src="data:${mimeType};base64,${base64}">`
  );
};

/** An image that is not in `images` is rendered as empty space. */
const renderItem = (item: Item, images: PrintJob['images']): string => {
  if (item.kind === 'text') {
    return `<p class="${item.style}">${escapeHtml(item.text)}</p>`;
  }
  const base64 = item.kind === 'image' && images.get(item.path);
  return base64
    ? renderImage(item, base64)
    : `<div class="${item.kind}" style="height:${item.height}px"></div>`;
};

const renderCell = ({share, align, items}: Cell, images: PrintJob['images']): string => {
  const style = `width:${(share * 100).toFixed(3)}%;text-align:${align ?? 'left'}`;
  return `<div style="${style}">${items.map(item => renderItem(item, images)).join('')}</div>`;
};

const renderRow = ({cells, above, below, rule}: Row, images: PrintJob['images']): string => {
  const border = rule ? `;border-bottom:1px solid ${REPORT_COLORS[rule]}` : '';
  const content = cells.map(cell => renderCell(cell, images)).join('');
  return `<div class="row" style="padding:${above}px 0 ${below}px${border}">${content}</div>`;
};

/** Returns self-contained HTML: it references no URL, and all user text is escaped. */
export const renderHtml = ({title, language, pages, images, fonts}: PrintJob): string =>
  [
    `<!DOCTYPE html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>${escapeHtml(title)}</title><style>${renderStyleSheet(fonts)}</style></head><body>`,
    ...pages.map(
      rows => `<section>${rows.map(row => renderRow(row, images)).join('\n')}</section>`,
    ),
    '</body></html>',
  ].join('\n');
