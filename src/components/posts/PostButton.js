import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '~components/common';
import {radii, shadows, sizes, spacing} from '~theme';

/** The space that a list needs at its end to scroll clear of the button. */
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
