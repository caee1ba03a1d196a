import {formatFieldNumber} from '~translations';
import {buildAddressBody, getAddressValues} from '~utils/address';
import {getPhotoAttachments, getVoiceAttachment} from '~utils/attachments';
import {readNumber} from '~utils/numbers';

/** @import {JobInput, OwnerJob} from '~services/generated/apiSchema' */

export const BLANK_JOB_VALUES = {
  trade: null,
  photos: [],
  voice: null,
  title: '',
  description: '',
  budgetMin: '',
  budgetMax: '',
  urgency: 'normal',
};

/** @param {OwnerJob} job */
export const getJobValues = job => ({
  trade: job.trade,
  photos: getPhotoAttachments(job),
  voice: getVoiceAttachment(job),
  title: job.title,
  description: job.description,
  budgetMin: formatFieldNumber(job.budgetMin),
  budgetMax: formatFieldNumber(job.budgetMax),
  urgency: job.urgency,
  ...getAddressValues(job),
});

/** @returns {JobInput} */
export const buildJobBody = (values, {photoKeys, voiceKey}) => ({
  trade: values.trade,
  photoKeys,
  voiceKey,
  title: values.title.trim(),
  description: values.description.trim(),
  budgetMin: readNumber(values.budgetMin),
  budgetMax: readNumber(values.budgetMax),
  urgency: values.urgency,
  ...buildAddressBody(values),
});
