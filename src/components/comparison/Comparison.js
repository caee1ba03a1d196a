import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ChipGroup, Column, Row, Text, Touchable} from '~components/common';
import {useAnnouncement} from '~hooks/useAnnouncement';
import {sizes, spacing} from '~theme';
import {ComparisonTable} from './ComparisonTable';
import {useColumnOrder} from './useColumnOrder';

/**
 * A `ComparisonTable` under its title and sort control.
 *
 * @param {{sortOptions: {value: string, label: string, getScore: Function}[]}} props
 */
export const Comparison = ({title, offers, sortOptions, ...tableProps}) => {
  const {t} = useTranslation();
  const [sortCount, setSortCount] = useState(0);
  const {sortKey, orderedOffers, newOfferCount, sortColumns} = useColumnOrder(offers, sortOptions);
  const announcement = newOfferCount > 0 && t('comparison.newOffers', {count: newOfferCount});

  useAnnouncement(announcement);

  const sortTable = newSortKey => {
    sortColumns(newSortKey);
    // Remounting scrolls to the first column. On Android, offset 0 is the last one in right-to-left.
    setSortCount(sortCount + 1);
  };

  const chipOptions = sortOptions.map(({value, label}) => ({
    value,
    label,
    icon: value === sortKey ? 'sort-ascending' : null,
  }));

  const heading = (
    <Text role="heading" variant="heading" numberOfLines={1}>
      {title}
    </Text>
  );

  return (
    <>
      {/* The announcement fits in this row, so it causes no layout shift of the table. */}
      <Row style={styles.titleRow}>
        <Column isFlexible>
          {announcement ? (
            <Touchable onPress={() => sortTable(sortKey)}>
              {heading}
              <Text variant="badge" color="accentText" numberOfLines={1} style={styles.link}>
                {announcement}
              </Text>
            </Touchable>
          ) : (
            heading
          )}
        </Column>
        {offers.length > 1 && (
          <ChipGroup
            isInline
            label={t('comparison.sortBy')}
            options={chipOptions}
            value={sortKey}
            onChange={sortTable}
          />
        )}
      </Row>
      <ComparisonTable key={sortCount} offers={orderedOffers} {...tableProps} />
    </>
  );
};

const styles = StyleSheet.create({
  titleRow: {minHeight: sizes.touchTarget},
  link: {marginTop: -spacing.xs, textDecorationLine: 'underline'},
});
