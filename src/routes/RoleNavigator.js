import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NotificationListScreen} from '~screens/notifications/NotificationListScreen';
import {EditProfileScreen} from '~screens/profile/EditProfileScreen';
import {ProfileScreen} from '~screens/profile/ProfileScreen';
import {HowItWorksScreen} from '~screens/settings/HowItWorksScreen';
import {SettingsScreen} from '~screens/settings/SettingsScreen';
import {Stack, STACK_OPTIONS} from './stack';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

// Every tab mounts at launch, so that its list is cached before it is opened or the network is lost.
const TAB_OPTIONS = {headerShown: false, lazy: false};

const COMMON_SCREENS = {
  Notifications: NotificationListScreen,
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  HowItWorks: HowItWorksScreen,
};

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

/** A role's `tabs` and the `screens` that open over them, each keyed by route name. */
export const RoleNavigator = ({tabs, screens}) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Tabs">
      {() => (
        <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
          {Object.entries({...tabs, Profile: ProfileScreen}).map(([name, component]) => (
            <Tab.Screen key={name} name={name} component={component} />
          ))}
        </Tab.Navigator>
      )}
    </Stack.Screen>
    {Object.entries({...screens, ...COMMON_SCREENS}).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);
