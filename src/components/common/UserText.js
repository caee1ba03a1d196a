import {StyleSheet, View} from 'react-native';
import {detectDirection} from '~utils/text';
import {Text} from './Text';

/** User-generated text in its own writing direction, aligned to the start of the layout. */
export const UserText = ({children, style, ...textProps}) => (
  <View style={[styles.container, style]}>
    <Text direction={detectDirection(children)} style={styles.text} {...textProps}>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  container: {alignItems: 'flex-start', flexShrink: 1, maxWidth: '100%'},
  text: {maxWidth: '100%'},
});
