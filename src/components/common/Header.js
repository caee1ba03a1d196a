import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {UserText} from './UserText';

export const Header = ({title, subtitle, onBack, actions}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Row style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>
      {onBack && (
        <IconButton variant="header" icon="arrow-left" label={t('common.back')} onPress={onBack} />
      )}
      <Column isFlexible style={[styles.titles, onBack && styles.titleAfterBack]}>
        <Text role="heading" variant="title" color="onBrand" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <UserText variant="caption" color="onBrandSecondary" numberOfLines={1}>
            {subtitle}
          </UserText>
        )}
      </Column>
      {actions}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  header: {
    backgroundColor: colors.brand,
    borderBottomEndRadius: radii.header,
    borderBottomStartRadius: radii.header,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  titles: {justifyContent: 'center', minHeight: sizes.control + spacing.xxs},
  titleAfterBack: {marginStart: spacing.xs},
}));
