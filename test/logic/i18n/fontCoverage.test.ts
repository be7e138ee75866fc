import {createGraphics} from '../../../dev/node/graphics';
import {LANGUAGES} from '../../../src/i18n/languages';
import {UNIT_SYMBOLS} from '../../../src/types/units';
import {SCRIPT_SAMPLES} from '../../support/reportInputs';

test.each(['regular', 'bold', 'black'])(
  'the %s font covers the catalogues, the units and names in other alphabets',
  async weight => {
    const {skia, fontBase64} = await createGraphics();
    const fontData = skia.Data.fromBase64(await fontBase64(weight));
    const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(fontData), 12);
    const characters = [...new Set(JSON.stringify([LANGUAGES, UNIT_SYMBOLS, SCRIPT_SAMPLES]))];

    expect(characters.filter(character => !font.getGlyphIDs(character)[0])).toEqual([]);
  },
);
