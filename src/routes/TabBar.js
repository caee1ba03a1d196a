import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';

const TAB_ICONS = {
  MyJobs: {active: 'clipboard-text', inactive: 'clipboard-text-outline'},
  Feed: {active: 'map-marker-radius', inactive: 'map-marker-radius-outline'},
  MyQuotes: {active: 'tag', inactive: 'tag-outline'},
  MyRequests: {active: 'truck', inactive: 'truck-outline'},
  Inbox: {active: 'inbox-full', inactive: 'inbox-full-outline'},
  MyReplies: {active: 'tag', inactive: 'tag-outline'},
  Profile: {active: 'account', inactive: 'account-outline'},
};

export const TabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {state.routes.map(({key, name}, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isActive}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            {isActive && <View style={styles.indicator} />}
            <Icon
              name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
              size={sizes.iconLarge}
              color={color}
            />
            <Text
              isCentered
              variant="badge"
              weight={isActive ? 'semibold' : 'medium'}
              color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: {alignItems: 'center', flex: 1, gap: spacing.xxs, paddingTop: spacing.md},
  indicator: {
    backgroundColor: colors.accent,
    borderBottomEndRadius: spacing.xs,
    borderBottomStartRadius: spacing.xs,
    height: 3,
    position: 'absolute',
    top: 0,
    width: sizes.touchTarget,
  },
}));
