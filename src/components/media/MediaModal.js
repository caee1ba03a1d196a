import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullScreenModal, IconButton, Row, Text} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';

/** The dark full-screen frame of the photo viewer and the camera. */
export const MediaModal = ({title, footer, onClose, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <FullScreenModal onClose={onClose}>
      <View style={[styles.frame, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
        <Row gap="md" style={styles.header}>
          <IconButton variant="header" icon="close" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="heading" color="onBrand">
            {title}
          </Text>
        </Row>
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </FullScreenModal>
  );
};

const useStyles = createStyles(colors => ({
  frame: {backgroundColor: colors.mediaBackground, flex: 1},
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  content: {flex: 1, overflow: 'hidden'},
  footer: {gap: spacing.lg, minHeight: sizes.control + spacing.xl, padding: spacing.lg},
}));
