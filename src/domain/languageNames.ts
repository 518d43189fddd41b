import upperFirst from 'lodash/upperFirst';

/** Steam's API language codes that are not the language's English name. */
const IRREGULAR_LANGUAGE_NAMES = new Map([
  ['brazilian', 'Portuguese (Brazil)'],
  ['koreana', 'Korean'],
  ['latam', 'Spanish (Latin America)'],
  ['portuguese', 'Portuguese (Portugal)'],
  ['sc_schinese', 'Simplified Chinese (Steam China)'],
  ['schinese', 'Simplified Chinese'],
  ['spanish', 'Spanish (Spain)'],
  ['tchinese', 'Traditional Chinese'],
]);

export function getLanguageName(languageCode: string): string {
  return IRREGULAR_LANGUAGE_NAMES.get(languageCode) ?? upperFirst(languageCode);
}
