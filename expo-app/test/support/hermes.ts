// Removes the parts of Intl that Node has and Hermes lacks, so that code which needs them fails in tests.
const MISSING_CONSTRUCTOR_NAMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of MISSING_CONSTRUCTOR_NAMES) Reflect.deleteProperty(Intl, name);

for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
  Reflect.deleteProperty(prototype, 'formatRange');
  // On iOS it is missing for numbers and unreliable for dates.
  Reflect.deleteProperty(prototype, 'formatToParts');
}
