import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '~components/common';
import {radii, shadows, sizes, spacing} from '~theme';

/** The bottom padding with which the button does not cover the last item of a list. */
export const POST_BUTTON_CLEARANCE = sizes.control;

export const PostButton = ({onPress}) => {
  const {t} = useTranslation();
  return <Button icon="plus" label={t('posts.post')} onPress={onPress} style={styles.button} />;
};

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.round,
    bottom: spacing.lg,
    boxShadow: shadows.floating,
    end: spacing.lg,
    paddingHorizontal: spacing.xl,
    position: 'absolute',
  },
});
