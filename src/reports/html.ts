import {
  REPORT_COLORS,
  PAGE,
  TEXT_STYLES,
  type Cell,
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
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const styleSheet = (fonts: PrintJob['fonts']): string =>
  [
    ...(['regular', 'bold'] as const).map(
      weight =>
        `@font-face{font-family:Report;font-weight:${CSS_WEIGHTS[weight]};font-display:swap;` +
        `src:url(data:font/ttf;base64,${fonts[weight]})}`,
    ),
    '*{box-sizing:border-box}',
    // Lines were measured without kerning, and ligatures would spoil text that is copied from the PDF.
    'body{margin:0;font-family:Report,sans-serif;font-kerning:none;font-variant-ligatures:none;' +
      'text-rendering:geometricPrecision;-webkit-text-size-adjust:none}',
    'section+section{page-break-before:always;break-before:page}',
    '.row{display:flex}',
    'p{margin:0;white-space:pre-wrap}',
    'img{display:block}',
    `.line{border-top:1px solid ${REPORT_COLORS.soft}}`,
    ...Object.entries(TEXT_STYLES).map(
      ([name, {size, height, weight, color}]) =>
        `.${name}{font-size:${size}px;line-height:${height}px;min-height:${height}px;` +
        `font-weight:${CSS_WEIGHTS[weight]};color:${color}}`,
    ),
  ].join('\n');

/** One self-contained file: it names no address, and everything typed is escaped. */
export const renderHtml = ({title, language, pages, images, fonts}: PrintJob): string => {
  const renderItem = (item: Item): string => {
    if (item.kind === 'text') {
      return `<p class="${item.style}">${escapeHtml(item.text)}</p>`;
    }
    if (item.kind !== 'image' || !images.has(item.path)) {
      return `<div class="${item.kind}" style="height:${item.height}px"></div>`;
    }
    const type = item.path.endsWith('.png') ? 'png' : 'jpeg';
    return (
      `<img alt="" width="${item.width}" height="${item.pictureHeight}" ` +
      `style="margin-top:${item.height - item.pictureHeight}px" ` +
      `src="data:image/${type};base64,${images.get(item.path)}">`
    );
  };
  const renderCell = ({share, align, items}: Cell): string => {
    const side = align ? `text-align:right;padding-left` : 'padding-right';
    return `<div style="width:${(share * 100).toFixed(2)}%;${side}:${PAGE.columnGap - 4}px">${items
      .map(renderItem)
      .join('')}</div>`;
  };
  const renderRow = ({cells, above, below, rule}: Row): string => {
    const border = rule ? `;border-bottom:1px solid ${REPORT_COLORS[rule]}` : '';
    return `<div class="row" style="padding:${above}px 0 ${below}px${border}">${cells
      .map(renderCell)
      .join('')}</div>`;
  };

  return [
    `<!DOCTYPE html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    `<title>${escapeHtml(title)}</title><style>${styleSheet(fonts)}</style></head><body>`,
    ...pages.map(rows => `<section>${rows.map(renderRow).join('\n')}</section>`),
    '</body></html>',
  ].join('\n');
};
