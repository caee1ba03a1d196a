import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '~context/ThemeContext';
import {ActionBar} from './ActionBar';
import {Header} from './Header';

/** A stack screen: a header with a back button, the content, and `footer` pinned above the keyboard. */
export const Screen = ({title, subtitle, actions, onBack, footer, children}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    // The keyboard covers the bottom inset, for which the content is already padded.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={onBack ?? (() => navigation.goBack())}
      />
      <View style={[styles.content, !footer && {paddingBottom: insets.bottom}]}>{children}</View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(colors => ({
  screen: {backgroundColor: colors.background, flex: 1},
  content: {flex: 1},
}));
