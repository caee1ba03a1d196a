import {COMMON_MATERIAL_UNITS} from '~config/catalog';
import ar from '~translations/ar.json';
import en from '~translations/en.json';
import ur from '~translations/ur.json';

import {schemas} from '../support/openApi';
import {listSourceNodes, listStringValues} from '../support/sourceCode';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const flattenResource = (resource, prefix = '') =>
  Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`),
  );

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX_PATTERN, '');

const listPlaceholders = text => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

const englishTexts = Object.fromEntries(flattenResource(en));
const definedKeys = [...new Set(Object.keys(englishTexts).map(removePluralSuffix))];

const listUndefinedKeys = keys => keys.filter(key => !definedKeys.includes(key));

describe.each(Object.entries({en, ar, ur}))('%s', (language, resource) => {
  const entries = flattenResource(resource);

  test('has the English keys, each with the plural forms of its language', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = definedKeys.flatMap(key =>
      key in englishTexts ? [key] : pluralCategories.map(category => `${key}_${category}`),
    );

    expect(entries.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of each English text', () => {
    const mismatches = entries.filter(([key, text]) => {
      const englishText = englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
      // A form that covers a single number may spell it as a word.
      const impliedCount = /_(zero|one|two)$/.test(key) ? '{{count, number}}' : '';
      const expected = listPlaceholders(englishText + impliedCount);
      return listPlaceholders(text + impliedCount).join() !== expected.join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has no blank text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each(Object.entries({ar, ur}))('%s has no English words', (_language, resource) => {
  const hasEnglishWord = text => /[a-z]{3}/.test(text.replace(/\{\{.*?\}\}/g, ''));

  expect(flattenResource(resource).filter(([, text]) => hasEnglishWord(text))).toEqual([]);
});

describe('the keys that src/ uses', () => {
  const sourceNodes = listSourceNodes();

  const listCallArguments = (functionName, argumentIndex) =>
    sourceNodes
      .filter(({callee}) => (callee?.property ?? callee)?.name === functionName)
      .flatMap(call => listStringValues(call.arguments[argumentIndex]));

  const usedKeyPatterns = listCallArguments('t', 0).map(
    key => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '.+')}$`),
  );

  test('are all defined', () => {
    const isDefined = pattern => definedKeys.some(key => pattern.test(key));

    expect(usedKeyPatterns.filter(pattern => !isDefined(pattern))).toEqual([]);
  });

  test('leave no key unused', () => {
    const isUsed = key => usedKeyPatterns.some(pattern => pattern.test(key));

    expect(definedKeys.filter(key => !isUsed(key))).toEqual([]);
  });

  test("errors holds exactly the server's and the app's error codes", () => {
    const appCodes = [
      ...listCallArguments('AppError', 0),
      ...listCallArguments('assignErrorCode', 1),
    ];

    expect(new Set(Object.keys(en.errors))).toEqual(
      new Set([...schemas.ErrorCode.enum, ...appCodes, 'network_error']),
    );
  });
});

describe('keys that are built from a value', () => {
  const {JobStatus, QuoteStatus, RequestStatus, ReplyStatus} = schemas;
  const listClosedStatuses = schema => schema.enum.filter(status => status !== 'open');

  test.each([
    ['notices', schemas.EventType.enum],
    [
      'statuses',
      [JobStatus, QuoteStatus, RequestStatus, ReplyStatus].flatMap(schema => schema.enum),
    ],
    ['jobClosures', listClosedStatuses(JobStatus)],
    ['requestClosures', listClosedStatuses(RequestStatus)],
    ['trades', schemas.Trade.enum],
    ['units', schemas.Unit.enum],
    ['quantities', schemas.Unit.enum],
    ['shopCategories', schemas.ShopCategory.enum],
    ['proKinds', schemas.ProKind.enum],
    ['materials', Object.keys(COMMON_MATERIAL_UNITS)],
    ['months', Array.from({length: 12}, (_, index) => index + 1)],
  ])('%s has exactly one text per value', (section, values) => {
    const sectionKeys = definedKeys.filter(key => key.startsWith(`${section}.`));

    expect(new Set(sectionKeys)).toEqual(new Set(values.map(value => `${section}.${value}`)));
  });

  test.each([
    ['roles', schemas.Role.enum],
    ['emptyQuotes', QuoteStatus.enum],
    ['emptyReplies', ReplyStatus.enum],
  ])('%s has the same texts for every value', (section, values) => {
    const names = Object.values(en[section]).flatMap(Object.keys);
    const expectedKeys = values.flatMap(value => names.map(name => `${section}.${value}.${name}`));

    expect(listUndefinedKeys(expectedKeys)).toEqual([]);
  });
});
