import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ProgressBar} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {selectUploadProgress} from '~redux/mediaSlice';
import {radii, spacing} from '~theme';

/** Renders nothing unless `attachment` is being uploaded. */
export const UploadProgress = ({attachment}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const fraction = useSelector(state => selectUploadProgress(state, attachment.fileName));

  if (fraction === undefined) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.outline}>
      <ProgressBar fraction={fraction} color={fraction === 1 ? 'success' : 'accent'} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  outline: {backgroundColor: colors.surface, borderRadius: radii.round, padding: spacing.xxs},
}));
