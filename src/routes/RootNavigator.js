import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {Toast} from '~components/common';
import {usePlatform} from '~context/PlatformContext';
import {useColors} from '~context/ThemeContext';
import {useConnectivity} from '~hooks/useConnectivity';
import {useSessionCleanup} from '~hooks/useSessionCleanup';
import {selectRole, selectToken} from '~redux/sessionSlice';
import {useGetMarketQuery} from '~services/marketApi';
import {ClientNavigator} from './ClientNavigator';
import {ProNavigator} from './ProNavigator';
import {RoleSetupNavigator} from './RoleSetupNavigator';
import {SessionEffects} from './SessionEffects';
import {ShopNavigator} from './ShopNavigator';
import {SignInNavigator} from './SignInNavigator';
import {Stack, STACK_OPTIONS} from './stack';

const NAVIGATORS = {
  signIn: SignInNavigator,
  roleSetup: RoleSetupNavigator,
  client: ClientNavigator,
  pro: ProNavigator,
  shop: ShopNavigator,
};

export const RootNavigator = () => {
  const {layoutDirection} = usePlatform();
  const {background} = useColors();
  const token = useSelector(selectToken);
  const role = useSelector(selectRole);
  const navigatorName = token ? (role ?? 'roleSetup') : 'signIn';
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  useGetMarketQuery();
  useConnectivity();
  useSessionCleanup();

  return (
    <NavigationContainer direction={layoutDirection.getDirection()} theme={theme}>
      <Stack.Navigator screenOptions={{...STACK_OPTIONS, animation: 'fade'}}>
        <Stack.Screen name={navigatorName} component={NAVIGATORS[navigatorName]} />
      </Stack.Navigator>
      {role && <SessionEffects />}
      <Toast />
    </NavigationContainer>
  );
};
