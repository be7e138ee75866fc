import type {NumberMarks} from '../utils/decimal';
import de from './catalogues/de.json';
import en from './catalogues/en.json';
import es from './catalogues/es.json';
import fr from './catalogues/fr.json';
import it from './catalogues/it.json';
import nl from './catalogues/nl.json';
import pl from './catalogues/pl.json';

export type Catalogue = typeof en;

export interface Language extends NumberMarks {
  code: string;
  /** Its own name for itself. */
  name: string;
  /** The region whose dates and sorting it follows. */
  tag: string;
  /** Spelt out where readers disagree on whether 04/03 is in March. */
  month: 'long' | '2-digit';
  catalogue: object;
}

// prettier-ignore
export const LANGUAGES: readonly [Language, ...Language[]] = [
  {code: 'en', name: 'English',    tag: 'en-GB', decimalMark: '.', groupMark: ',', month: 'long',    catalogue: en},
  {code: 'de', name: 'Deutsch',    tag: 'de-DE', decimalMark: ',', groupMark: '.', month: '2-digit', catalogue: de},
  {code: 'fr', name: 'Français',   tag: 'fr-FR', decimalMark: ',', groupMark: ' ', month: '2-digit', catalogue: fr},
  {code: 'es', name: 'Español',    tag: 'es-ES', decimalMark: ',', groupMark: '.', month: '2-digit', catalogue: es},
  {code: 'it', name: 'Italiano',   tag: 'it-IT', decimalMark: ',', groupMark: '.', month: '2-digit', catalogue: it},
  {code: 'nl', name: 'Nederlands', tag: 'nl-NL', decimalMark: ',', groupMark: '.', month: '2-digit', catalogue: nl},
  {code: 'pl', name: 'Polski',     tag: 'pl-PL', decimalMark: ',', groupMark: ' ', month: '2-digit', catalogue: pl},
];

/** The first of these tags (`pl`, `pl-PL`, `de_DE`) that the app speaks, or else English. */
export const pickLanguage = (tags: readonly string[]): Language =>
  tags.flatMap(tag =>
    LANGUAGES.filter(({code}) => code === tag.toLowerCase().split(/[-_]/)[0]),
  )[0] ?? LANGUAGES[0];
