import {useSelector} from 'react-redux';
import {useDraftForm} from '~hooks/useDraftForm';
import {selectAccount} from '~redux/sessionSlice';
import {RoleChoiceScreen} from '~screens/onboarding/RoleChoiceScreen';
import {SetupStepScreen} from '~screens/onboarding/SetupStepScreen';
import {getProfileValues} from '~screens/profile/profileForm';
import {Stack, STACK_OPTIONS} from './stack';

/** One screen per step, all on one form. */
export const RoleSetupNavigator = () => {
  const account = useSelector(selectAccount);
  const draft = useDraftForm('roleSetup', () => getProfileValues(account));

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RoleChoice">
        {screenProps => <RoleChoiceScreen {...screenProps} form={draft.form} />}
      </Stack.Screen>
      <Stack.Screen name="SetupStep">
        {screenProps => <SetupStepScreen {...screenProps} draft={draft} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
};
