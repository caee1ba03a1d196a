import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ProgressBar} from '~components/common';
import {selectUploadProgress} from '~redux/mediaSlice';

/** Renders nothing unless `attachment` is being uploaded. */
export const UploadProgress = ({attachment}) => {
  const {t} = useTranslation();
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
      aria-valuenow={Math.round(fraction * 100)}>
      <ProgressBar fraction={fraction} color={fraction === 1 ? 'success' : 'accent'} />
    </View>
  );
};
