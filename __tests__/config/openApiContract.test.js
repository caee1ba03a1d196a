import {
  COMMON_MATERIAL_UNITS,
  PRO_KINDS,
  ROLE_ICONS,
  SHOP_CATEGORY_ICONS,
  TRADE_ICONS,
  UNITS,
} from '~config/catalog';
import {LANGUAGES} from '~config/languages';
import * as limits from '~config/limits';

import {schemas} from '../support/openApi';

const getFieldSchema = fieldPath => {
  const [schemaName, fieldName] = fieldPath.split('.');
  const schema = schemas[schemaName].properties[fieldName];
  return schema.anyOf?.find(option => option.type !== 'null') ?? schema;
};

const convertRange = ({min, max}) => ({minimum: min, maximum: max});

const AMOUNT = {exclusiveMinimum: 0, maximum: limits.MAX_AMOUNT};
const NAME = {maxLength: limits.MAX_NAME_LENGTH};
const NOTE = {maxLength: limits.MAX_NOTE_LENGTH};
const ADDRESS = {maxLength: limits.MAX_ADDRESS_LENGTH};
const PHOTOS = {maxItems: limits.MAX_PHOTO_COUNT};

test.each([
  ['JobInput.title', {minLength: limits.TITLE_LENGTH.min, maxLength: limits.TITLE_LENGTH.max}],
  ['JobInput.description', {maxLength: limits.MAX_DESCRIPTION_LENGTH}],
  ['JobInput.district', NAME],
  ['JobInput.addressText', ADDRESS],
  ['JobInput.photoKeys', PHOTOS],
  ['JobInput.budgetMin', AMOUNT],
  ['JobInput.budgetMax', AMOUNT],
  ['QuoteInput.price', AMOUNT],
  ['QuoteInput.days', convertRange(limits.DAYS_RANGE)],
  ['QuoteInput.note', NOTE],
  ['ReviewInput.comment', NOTE],
  ['MaterialRequestInput.items', {maxItems: limits.MAX_ITEM_COUNT}],
  ['MaterialRequestInput.district', NAME],
  ['MaterialRequestInput.addressText', ADDRESS],
  ['MaterialRequestInput.photoKeys', PHOTOS],
  ['MaterialItemInput.name', {maxLength: limits.MAX_ITEM_NAME_LENGTH}],
  ['MaterialItemInput.qty', AMOUNT],
  ['ReplyInput.totalPrice', AMOUNT],
  ['ReplyInput.deliveryHours', convertRange(limits.DELIVERY_HOURS_RANGE)],
  ['ReplyInput.note', NOTE],
  ['ProfileInput.displayName', NAME],
  ['ProProfileInput.licenceNo', NAME],
  ['ProProfileInput.radiusKm', convertRange(limits.RADIUS_KM_RANGE)],
  ['ShopProfileInput.shopName', NAME],
  ['ShopProfileInput.radiusKm', convertRange(limits.RADIUS_KM_RANGE)],
  ['WorkPhotoInput.caption', {maxLength: limits.MAX_CAPTION_LENGTH}],
])('limits.js has the limits of %s', (fieldPath, expected) => {
  expect(getFieldSchema(fieldPath)).toMatchObject(expected);
});

test.each([
  ['Trade', Object.keys(TRADE_ICONS)],
  ['ShopCategory', Object.keys(SHOP_CATEGORY_ICONS)],
  ['Role', Object.keys(ROLE_ICONS)],
  ['ProKind', PRO_KINDS],
  ['Unit', UNITS],
  ['Language', Object.keys(LANGUAGES)],
])('the app has the values of %s', (schemaName, values) => {
  expect(values).toEqual(schemas[schemaName].enum);
});

test('each suggested material has a unit that the server accepts', () => {
  expect(schemas.Unit.enum).toEqual(expect.arrayContaining(Object.values(COMMON_MATERIAL_UNITS)));
});
