import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Column, Divider, Icon, Row, Text, UserText, ValueRow} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {selectToday} from '~redux/marketSlice';
import {radii, spacing} from '~theme';
import {formatCalendarDate, formatQuantity} from '~translations';

/** @import {InboxRequest, OwnerRequest} from '~services/generated/apiSchema' */

/**
 * The needed-by date and the item list of a request.
 *
 * @param {{request: OwnerRequest | InboxRequest}} props
 */
export const RequestItems = ({request}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useSelector(selectToday);

  return (
    <Column gap="sm">
      <Row style={styles.neededBy}>
        <Icon name="calendar-outline" />
        <Column isFlexible>
          <ValueRow
            label={t('request.neededBy')}
            value={formatCalendarDate(request.neededBy, today)}
          />
        </Column>
      </Row>
      {request.items.map((item, index) => (
        <Column key={index} gap="sm">
          {index > 0 && <Divider />}
          <Row accessible gap="md">
            <UserText style={styles.name}>{item.name}</UserText>
            <Text variant="label" weight="semibold">
              {formatQuantity(item)}
            </Text>
          </Row>
        </Column>
      ))}
    </Column>
  );
};

const useStyles = createStyles(colors => ({
  neededBy: {
    backgroundColor: colors.surfaceTint,
    borderRadius: radii.control,
    marginBottom: spacing.xs,
    padding: spacing.md,
  },
  name: {flex: 1},
}));
