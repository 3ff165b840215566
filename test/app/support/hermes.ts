// Removes the built-ins that Node has and Hermes lacks, so that code which needs one fails here too.
const missingBuiltIns = new Map<object, string[]>([
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
]);

for (const [owner, names] of missingBuiltIns) {
  for (const name of names) delete owner[name];
}
