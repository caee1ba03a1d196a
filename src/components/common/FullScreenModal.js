import {Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ScrollToViewContext} from './ScrollBody';

/** Visible while mounted. On Android a modal is a separate window and needs its own gesture root. */
export const FullScreenModal = ({onClose, children}) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={onClose}>
    <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
      {/* A field in the modal must not scroll the screen under it. */}
      <ScrollToViewContext value={null}>{children}</ScrollToViewContext>
    </GestureHandlerRootView>
  </Modal>
);

const styles = StyleSheet.create({root: {flex: 1}});
