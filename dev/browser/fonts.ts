import blackUrl from '../../src/assets/fonts/Lato-Black.ttf?url';
import boldUrl from '../../src/assets/fonts/Lato-Bold.ttf?url';
import regularUrl from '../../src/assets/fonts/Lato-Regular.ttf?url';
import {fonts} from '../../src/theme/index.ts';

const FONT_URLS = {[fonts.regular]: regularUrl, [fonts.bold]: boldUrl, [fonts.black]: blackUrl};

/** A phone has its bundled fonts from the first frame, so the app mounts after they load. */
export const loadFonts = async (): Promise<void> => {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url("${url}")`).load()),
    ),
  );
};
