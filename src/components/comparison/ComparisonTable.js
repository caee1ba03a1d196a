import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Avatar, Button, Card, Text, Touchable} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {spacing} from '~theme';
import {formatName, isolateText, joinFacts} from '~translations';
import {detectDirection} from '~utils/text';
import {findBestOfferIds} from './ranking';
import {useTableMetrics} from './useTableMetrics';

/**
 * @typedef {object} Offer The result of `convertQuoteToOffer` or `convertReplyToOffer`.
 * @property {string} id
 * @property {string} providerId The id of the pro or the shop.
 * @property {string | null} name Null for a deleted account.
 * @property {number} price
 * @property {string} currency
 * @property {string} terms
 * @property {string | null} note
 * @property {boolean} [isVerified]
 *
 * @typedef {object} ComparisonRow
 * @property {string} label
 * @property {(offer: Offer) => string} [getText] Shown unless there is a `Cell`, and read by screen
 *   readers. A row without it has controls that screen readers reach one by one.
 * @property {(offer: Offer) => number | null} [getScore] See `ranking.js`.
 * @property {(offer: Offer) => boolean} [isWarning] Shows the text in the danger colour.
 * @property {import('react').ComponentType<{offer: Offer, isBest: boolean}>} [Cell]
 * @property {boolean} [isTall]
 */

const ACTION_ROW = {isTall: true};

const FactCell = ({row: {label, getText, isWarning, Cell}, offer, isBest, height}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const text = getText?.(offer);
  const textColor = isWarning?.(offer) ? 'danger' : 'text';

  return (
    <View
      accessible={Boolean(text)}
      aria-label={text && joinFacts(label, text, isBest && t('comparison.best'))}
      style={[styles.cell, isBest && styles.bestCell, {height}]}>
      {Cell ? (
        <Cell offer={offer} isBest={isBest} />
      ) : (
        <Text isCentered variant="caption" weight="medium" color={isBest ? 'success' : textColor}>
          {text}
        </Text>
      )}
    </View>
  );
};

const ColumnHead = ({offer, detail, onPress}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const name = formatName(offer.name);

  return (
    <Container onPress={onPress} style={styles.head}>
      <Avatar userId={offer.providerId} name={offer.name} />
      <Text
        isCentered
        variant="caption"
        weight="semibold"
        direction={detectDirection(name)}
        numberOfLines={detail ? 2 : 3}>
        {name}
      </Text>
      {detail}
    </Container>
  );
};

/**
 * One column per offer beside a fixed label column. Fact rows have fixed heights and the head takes
 * the rest, which aligns the rows while screen readers still read column by column.
 *
 * @param {{offers: Offer[], rows: ComparisonRow[]}} props
 */
export const ComparisonTable = ({
  offers,
  rows,
  renderHeadDetail,
  onOpenProvider,
  selectLabel,
  getSelectLabel,
  onSelect,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {labelColumnWidth, columnWidth, getRowHeight} = useTableMetrics(offers.length);
  const bestOfferIdsByRow = rows.map(row => findBestOfferIds(offers, row.getScore));
  const actionCellStyle = [styles.cell, {height: getRowHeight(ACTION_ROW)}];

  const renderColumn = offer => {
    const name = isolateText(formatName(offer.name));
    return (
      <View
        key={offer.providerId}
        // Screen readers read the cells of a flattened column in row order.
        collapsable={false}
        role="group"
        aria-label={t('comparison.offerFrom', {name})}
        style={{width: columnWidth}}>
        <ColumnHead
          offer={offer}
          detail={renderHeadDetail?.(offer)}
          onPress={onOpenProvider && (() => onOpenProvider(offer))}
        />
        {rows.map((row, rowIndex) => (
          <FactCell
            key={row.label}
            row={row}
            offer={offer}
            isBest={bestOfferIdsByRow[rowIndex].includes(offer.id)}
            height={getRowHeight(row)}
          />
        ))}
        <View style={actionCellStyle}>
          <Button
            isCompact
            label={selectLabel}
            aria-label={getSelectLabel(name)}
            onPress={() => onSelect(offer)}
            style={styles.selectButton}
          />
        </View>
      </View>
    );
  };

  return (
    <Card style={styles.table}>
      <View aria-hidden style={[styles.labelColumn, {width: labelColumnWidth}]}>
        {rows.map(row => (
          <View
            key={row.label}
            style={[styles.cell, styles.labelCell, {height: getRowHeight(row)}]}>
            <Text variant="badge" weight="regular" color="textSecondary">
              {row.label}
            </Text>
          </View>
        ))}
        <View style={actionCellStyle} />
      </View>
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        {offers.map(renderColumn)}
      </ScrollView>
    </Card>
  );
};

const useStyles = createStyles(colors => ({
  table: {flexDirection: 'row', gap: 0, overflow: 'hidden', padding: 0},
  labelColumn: {backgroundColor: colors.background, justifyContent: 'flex-end'},
  head: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: {
    alignItems: 'center',
    borderTopColor: colors.border,
    borderTopWidth: 1,
    justifyContent: 'center',
  },
  labelCell: {alignItems: 'flex-start', paddingStart: spacing.sm},
  bestCell: {backgroundColor: colors.successTint},
  selectButton: {alignSelf: 'stretch', marginHorizontal: spacing.xs, paddingHorizontal: spacing.xs},
}));
