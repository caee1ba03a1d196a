import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Touchable} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';

/** Absolutely positioned in the top end corner of a `PhotoGrid` cell. */
export const RemovePhotoButton = ({onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('media.removePhoto')} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <Icon name="close" size={sizes.iconSmall} color="onBrand" />
      </View>
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  target: {
    alignItems: 'center',
    end: -spacing.xs,
    justifyContent: 'center',
    position: 'absolute',
    top: -spacing.xs,
  },
  circle: {backgroundColor: colors.backdrop, borderRadius: radii.round, padding: spacing.xxs},
}));
