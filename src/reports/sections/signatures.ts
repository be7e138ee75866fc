import {SIGNATURE_SIZE, type Signature} from '../../types/report';
import {splitIntoChunks} from '../../utils/collections';
import {joinPresent} from '../../utils/text';
import type {Row} from '../model';
import {
  createGap,
  createGridRow,
  createImage,
  createParagraph,
  createSection,
  createText,
  getGridWidth,
  type Stack,
} from '../parts';
import type {ReportSource} from '../source';

const MAX_IMAGE_SIZE = {width: 150, height: 90};

const buildSignature = (
  {locale: {t, format}, contentHash}: ReportSource,
  signature: Signature,
): Stack => [
  createImage(signature.imagePath, SIGNATURE_SIZE, MAX_IMAGE_SIZE),
  // The image is opaque. Without the gap, PDF viewers paint it over the line at low zoom.
  createGap(2),
  {kind: 'line', height: 5},
  createText(signature.signerName, 'strong'),
  createText(
    joinPresent([t(`roles.${signature.role}`), format.moment(signature.signedAt)]),
    'note',
  ),
  signature.contentHash !== contentHash && createText(t('signatures.changed'), 'alert'),
];

export const buildSignaturesSection = (source: ReportSource): Row[] => {
  const {t} = source.locale;
  const {signatures} = source.records;
  if (signatures.length === 0) {
    return [];
  }
  const columnCount = signatures.length > 2 ? 3 : 2;
  const width = getGridWidth(columnCount) / columnCount;
  const columns = signatures.map(signature => ({width, stack: buildSignature(source, signature)}));
  return createSection(t('signatures.title'), [
    {...createParagraph([createText(t('customer.statement'))]), keepWithNext: true},
    ...splitIntoChunks(columns, columnCount).map(chunk => createGridRow(chunk, 2)),
  ]);
};
