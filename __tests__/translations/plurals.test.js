const NodePluralRules = Intl.PluralRules;

const loadI18n = () => {
  jest.resetModules();
  return require('~translations').i18n;
};

describe.each([
  ["with Node's Intl.PluralRules", NodePluralRules],
  ['without Intl.PluralRules, as in Hermes', undefined],
])('%s', (_name, PluralRules) => {
  let i18n;

  beforeAll(() => {
    Intl.PluralRules = PluralRules;
    i18n = loadI18n();
  });

  test.each([
    ['en', 1, '1 bag'],
    ['en', 1.5, '1.5 bags'],
    ['ar', 0, '٠ كيس'],
    ['ar', 1, 'كيس واحد'],
    ['ar', 2, 'كيسان'],
    ['ar', 3, '٣ أكياس'],
    ['ar', 11, '١١ كيسًا'],
    ['ar', 100, '١٠٠ كيس'],
    ['ar', 103, '١٠٣ أكياس'],
    ['ur', 1, '1 بوری'],
    ['ur', 2, '2 بوریاں'],
  ])('%s has the plural form for %p', (language, count, expected) => {
    expect(i18n.t('quantities.bag', {lng: language, count})).toBe(expected);
  });
});
