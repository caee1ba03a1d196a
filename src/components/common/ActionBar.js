import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '~context/ThemeContext';
import {spacing} from '~theme';

export const ActionBar = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, {paddingBottom: insets.bottom + spacing.md}]}>{children}</View>;
};

const useStyles = createStyles(colors => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
