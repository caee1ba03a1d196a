/** Covers how form fields respond to events that only a phone produces. */
import './mockDeviceLibraries';

import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {FormProvider} from 'react-hook-form';
import {AccessibilityInfo, AppState} from 'react-native';
import {Provider} from 'react-redux';

import {Button} from '~components/common';
import {DateField} from '~components/forms';
import {VoiceField} from '~components/media';
import {PlatformContext} from '~context/PlatformContext';
import {useDraftForm} from '~hooks/useDraftForm';
import {selectDraft} from '~redux/draftsSlice';
import {createAppStore} from '~redux/store';

import {createFakePlatform} from '../../dev/fakes/createFakePlatform';

jest.useFakeTimers({now: new Date('2027-03-10T08:00:00Z')});

const DRAFT_KEY = 'test';
const focusedNavigation = {isFocused: () => true, addListener: () => () => {}};

const DraftForm = ({defaultValues, children}) => {
  const {form} = useDraftForm(DRAFT_KEY, () => defaultValues);

  return (
    <FormProvider {...form}>
      {children}
      <Button label="Validate" onPress={() => form.trigger()} />
    </FormProvider>
  );
};

const renderField = async (field, defaultValues) => {
  const platform = createFakePlatform();
  const config = JSON.stringify({utcOffsetMinutes: 240});
  await platform.storage.setItem('persist:market', JSON.stringify({config}));
  const {store} = createAppStore(platform);
  await jest.runOnlyPendingTimersAsync();

  render(
    <PlatformContext value={platform}>
      <Provider store={store}>
        <NavigationContext value={focusedNavigation}>
          <DraftForm defaultValues={defaultValues}>{field}</DraftForm>
        </NavigationContext>
      </Provider>
    </PlatformContext>,
  );
  return {platform, getDraft: () => selectDraft(store.getState(), DRAFT_KEY)};
};

const pressControl = label => act(async () => fireEvent.press(screen.getByLabelText(label)));

const moveAppToBackground = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );

describe('VoiceField', () => {
  test('offers Play after the app leaves the foreground during playback', async () => {
    await renderField(<VoiceField />, {voice: {fileName: 'note.m4a', durationSeconds: 20}});
    await pressControl('Play voice note');

    await moveAppToBackground();

    expect(screen.getByRole('button', {name: 'Play voice note'})).toBeOnTheScreen();
  });

  test('stores a recording in the background, where no timer runs', async () => {
    const {platform} = await renderField(<VoiceField />, {voice: null});
    await pressControl('Record a voice note');

    await moveAppToBackground();

    const [fileName] = await platform.draftFiles.listFileNames();
    expect(await platform.storage.getItem('persist:drafts')).toContain(fileName);
  });

  test('releases the microphone when it unmounts before the recorder has started', async () => {
    const {platform} = await renderField(<VoiceField />, {voice: null});
    const stopRecording = jest.spyOn(platform.voiceRecorder, 'stopRecording');

    fireEvent.press(screen.getByLabelText('Record a voice note'));
    screen.unmount();
    await jest.runOnlyPendingTimersAsync();

    expect(stopRecording).toHaveBeenCalledTimes(1);
  });
});

describe('DateField', () => {
  const renderDateField = () => renderField(<DateField name="date" label="Date" />, {date: null});

  test('ignores a date that the inline calendar reports before Done', async () => {
    const {getDraft} = await renderDateField();
    await pressControl('Other');

    fireEvent(screen.getByTestId('calendar'), 'select', '2027-04-10');

    expect(getDraft()).toBeUndefined();
  });

  test('Done sets the date that the inline calendar reported', async () => {
    const {getDraft} = await renderDateField();
    await pressControl('Other');
    fireEvent(screen.getByTestId('calendar'), 'select', '2027-04-10');

    await pressControl('Done');

    expect(getDraft()).toEqual({date: '2027-04-10'});
  });

  test('Done sets the preselected date', async () => {
    const {getDraft} = await renderDateField();
    await pressControl('Other');

    await pressControl('Done');

    expect(getDraft()).toEqual({date: '2027-03-10'});
  });

  test('announces its error to screen readers', async () => {
    await renderDateField();

    await pressControl('Validate');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose a date.');
  });
});
