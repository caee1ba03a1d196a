import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE, spacing} from '~theme';
import {clampNumber} from '~utils/numbers';

const ROW_HEIGHTS = {regular: 40, tall: 56};

const LABEL_COLUMN_WIDTH = 62;
const MIN_COLUMN_WIDTH = 92;
const TABLE_BORDER_WIDTH = 1;
// The visible part of the first hidden column, which shows that the table scrolls.
const PEEK_FRACTION = 0.25;

/** Sizes the table for the window and the phone's font scale. */
export const useTableMetrics = columnCount => {
  const {width, fontScale} = useWindowDimensions();
  const scale = clampNumber(fontScale, 1, MAX_FONT_SCALE);
  const labelColumnWidth = LABEL_COLUMN_WIDTH * scale;
  const availableWidth = width - 2 * (spacing.lg + TABLE_BORDER_WIDTH) - labelColumnWidth;
  const fittingCount = Math.max(Math.floor(availableWidth / (MIN_COLUMN_WIDTH * scale)), 1);
  const visibleCount = columnCount <= fittingCount ? columnCount : fittingCount + PEEK_FRACTION;

  return {
    labelColumnWidth,
    columnWidth: availableWidth / visibleCount,
    getRowHeight: ({isTall}) => (isTall ? ROW_HEIGHTS.tall : ROW_HEIGHTS.regular) * scale,
  };
};
