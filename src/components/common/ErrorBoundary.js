import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '~context/PlatformContext';
import {createStyles} from '~context/ThemeContext';
import {EmptyState} from './EmptyState';
import {Header} from './Header';

const CrashScreen = () => {
  const {t} = useTranslation();
  const {restartApp} = usePlatform();

  return (
    <View style={useStyles().screen}>
      <Header title={t('common.appName')} />
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        onAction={() => restartApp()}
      />
    </View>
  );
};

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}

const useStyles = createStyles(colors => ({screen: {backgroundColor: colors.background, flex: 1}}));
