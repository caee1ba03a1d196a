import {StyleSheet, View} from 'react-native';
import App from '~App';
import {createPreviewPlatform} from './createPreviewPlatform';
import {subscribeToDeviceState} from './deviceState';
import {SystemBars} from './SystemBars';
import './appPage.css';

const PERMISSION_STATE_NAMES = ['cameraPermission', 'microphonePermission', 'locationPermission'];

/** Makes `AppState` report the foreground, as it does on a return from the system settings. */
const emitForegroundEvent = () => document.dispatchEvent(new Event('visibilitychange'));

export const renderPage = async root => {
  const platform = await createPreviewPlatform();
  const direction = platform.layoutDirection.getDirection();
  document.documentElement.dir = direction;
  // The Maps key is a build setting on a phone, so the app reads it once.
  subscribeToDeviceState('hasMapsKey', platform.restartApp);
  PERMISSION_STATE_NAMES.forEach(name => subscribeToDeviceState(name, emitForegroundEvent));

  root.render(
    <>
      <View dir={direction} style={styles.app}>
        <App platform={platform} />
      </View>
      <SystemBars />
    </>,
  );
};

const styles = StyleSheet.create({
  app: {flex: 1},
});
