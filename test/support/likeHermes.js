// Node and Chromium have these, and the phone's engine does not.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'DurationFormat',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
