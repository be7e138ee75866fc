import fc from 'fast-check';
import {buildFileName} from '../../../src/utils/fileName';

const titleArbitrary = fc.oneof(
  fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
  fc.string({
    unit: fc.integer({min: 0, max: 0xff}).map(code => String.fromCharCode(code)),
    size: 'medium',
  }),
);
const fileNameArbitrary = titleArbitrary.map(title =>
  buildFileName(['Documentation photographique', title, '30 September 2026'], 'pdf'),
);

describe('for any title, the file name', () => {
  test('has no reserved character, control character or lone surrogate', () => {
    fc.assert(
      fc.property(fileNameArbitrary, fileName => {
        expect(fileName).not.toMatch(new RegExp('[/\\\\:*?"<>|#%\\p{Cc}\\p{Cs}]', 'u'));
      }),
    );
  });

  test('fits in 255 bytes', () => {
    fc.assert(
      fc.property(fileNameArbitrary, fileName => {
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });

  test('keeps its other parts and its extension', () => {
    fc.assert(
      fc.property(fileNameArbitrary, fileName => {
        expect(fileName).toMatch(/^Documentation photographique .*30 September 2026\.pdf$/);
      }),
    );
  });
});

test.each([
  ['Flat 2/3: boiler', 'Report Flat 2-3- boiler.pdf'],
  ['../../secret', 'Report secret.pdf'],
  ['Łódź Straße', 'Report Łódź Straße.pdf'],
  ['???', 'Report.pdf'],
])('the title %j gives %j', (title, expected) => {
  expect(buildFileName(['Report', title], 'pdf')).toBe(expected);
});
