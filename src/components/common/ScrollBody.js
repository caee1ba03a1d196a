import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '~theme';

export const ScrollToViewContext = createContext(null);

/** Returns a function that scrolls the enclosing `ScrollBody` to a view, or null outside one. */
export const useScrollToView = () => useContext(ScrollToViewContext);

export const ScrollBody = ({children, ...scrollViewProps}) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback(view => {
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({y: Math.max(top - spacing.xxl, 0)}),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}>
      <View ref={contentRef} collapsable={false} style={bodyStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  body: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});

export const bodyStyle = styles.body;
