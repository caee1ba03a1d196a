import {Icon, Row, Text} from '~components/common';
import {createNoteRow, createPriceRow} from '~components/comparison';
import {sizes} from '~theme';
import {formatCalendarDate, formatNumber, formatRating, i18n} from '~translations';

const {t} = i18n;

// Ratings rank by the displayed decimal, so two equal labels get the same score.
export const getRatingScore = ({pro}) =>
  pro.ratingCount > 0 ? -Math.round(pro.ratingAvg * 10) : null;

const formatProRating = ({pro}) =>
  pro.ratingCount > 0
    ? t('pro.ratingSummary', {rating: formatRating(pro.ratingAvg), total: pro.ratingCount})
    : t('pro.new');

const formatParts = ({includesMaterials}) => {
  if (includesMaterials === null) {
    return t('comparison.noValue');
  }
  return includesMaterials ? t('quote.partsIncluded') : t('quote.partsExtra');
};

const RatingCell = ({offer, isBest}) => (
  <Row gap="xxs">
    {offer.pro.ratingCount > 0 && <Icon name="star" size={sizes.iconSmall} color="star" />}
    <Text variant="caption" weight="medium" color={isBest ? 'success' : 'text'}>
      {formatProRating(offer)}
    </Text>
  </Row>
);

/** @returns {import('~components/comparison/ComparisonTable').ComparisonRow[]} */
export const createQuoteRows = today => [
  createPriceRow(t('comparison.price')),
  {label: t('quote.parts'), getText: formatParts},
  {
    label: t('comparison.days'),
    getText: ({days}) => t('format.days', {count: days}),
    getScore: ({days}) => days,
  },
  {
    label: t('comparison.visit'),
    getText: ({visitDate}) =>
      visitDate ? formatCalendarDate(visitDate, today) : t('comparison.noValue'),
    getScore: ({visitDate}) => (visitDate && visitDate >= today ? Date.parse(visitDate) : null),
  },
  {label: t('pro.rating'), getText: formatProRating, getScore: getRatingScore, Cell: RatingCell},
  {
    label: t('pro.jobsDone'),
    getText: ({pro}) => formatNumber(pro.jobsDone),
    getScore: ({pro}) => (pro.jobsDone > 0 ? -pro.jobsDone : null),
  },
  createNoteRow(t('offers.note')),
];
