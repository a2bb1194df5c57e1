import { CRITERIA } from '@/domain/criteria';

import { translations } from '.';

/** Returns each text by its key. A set of plural forms is represented by its `other` form. */
function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).reduce((texts, [name, value]) => {
    const key = prefix + name;
    if (typeof value === 'string') return { ...texts, [key]: value };
    const isPlural = Object.keys(value).every((form) => form === 'one' || form === 'other');
    return {
      ...texts,
      ...(isPlural && value.other ? { [key]: value.other } : flattenTexts(value, `${key}.`)),
    };
  }, {});
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/%\{\w+\}/g))].sort().join();
}

const englishTexts = flattenTexts(translations.en);
const keys = Object.keys(englishTexts);

describe.each(['zh', 'vi', 'ko', 'ja', 'es'])('%s', (language) => {
  const texts = flattenTexts(translations[language]);

  test('has exactly the English keys', () => {
    expect(Object.keys(texts).sort()).toEqual([...keys].sort());
  });

  test('has the English placeholders in each text', () => {
    const mismatchedKeys = keys.filter(
      (key) => listPlaceholders(texts[key]) !== listPlaceholders(englishTexts[key]),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('keeps criterion names in English', () => {
    const translatedKeys = keys.filter((key) =>
      Object.values(CRITERIA).some(
        ({ name }) => englishTexts[key].includes(name) && !texts[key].includes(name),
      ),
    );

    expect(translatedKeys).toEqual([]);
  });
});
