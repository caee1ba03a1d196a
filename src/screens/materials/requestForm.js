import {formatFieldNumber} from '~translations';
import {buildAddressBody, getAddressValues} from '~utils/address';
import {getPhotoAttachments} from '~utils/attachments';
import {readNumber} from '~utils/numbers';

/** @import {MaterialRequestInput, OwnerRequest} from '~services/generated/apiSchema' */

export const BLANK_ITEM_VALUES = {name: '', qty: '', unit: 'piece'};

export const BLANK_REQUEST_VALUES = {items: [BLANK_ITEM_VALUES], photos: [], neededBy: null};

/** @param {OwnerRequest} request */
export const getRequestValues = request => ({
  items: request.items.map(item => ({...item, qty: formatFieldNumber(item.qty)})),
  photos: getPhotoAttachments(request),
  neededBy: request.neededBy,
  ...getAddressValues(request),
});

/**
 * Returns the values for posting `request` again. A `neededBy` before `today` is left unset.
 *
 * @param {OwnerRequest} request
 */
export const getRequestCopyValues = (request, today) => ({
  ...getRequestValues(request),
  neededBy: request.neededBy < today ? null : request.neededBy,
});

/** @returns {MaterialRequestInput} */
export const buildRequestBody = (values, {photoKeys}) => ({
  items: values.items.map(({name, qty, unit}) => ({name: name.trim(), qty: readNumber(qty), unit})),
  photoKeys,
  neededBy: values.neededBy,
  ...buildAddressBody(values),
});
