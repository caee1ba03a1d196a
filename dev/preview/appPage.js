import {StyleSheet, View} from 'react-native';
import App from '~App';
import {createPreviewPlatform} from './createPreviewPlatform';
import {subscribeToDeviceState} from './deviceState';
import {SystemBars} from './SystemBars';
import './appPage.css';

export const renderPage = async root => {
  const platform = await createPreviewPlatform();
  const direction = platform.layoutDirection.getDirection();
  document.documentElement.dir = direction;
  // The Maps key is a build setting on a phone, so the app reads it once.
  subscribeToDeviceState('hasMapsKey', platform.restartApp);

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
