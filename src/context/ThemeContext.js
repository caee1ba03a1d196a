import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {palettes} from '~theme';

const ColorSchemeContext = createContext('light');

export const ThemeProvider = ({children}) => {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
};

export const useColors = () => palettes[useContext(ColorSchemeContext)];

/** Builds one style sheet per palette, and returns a hook that selects the current one. */
export const createStyles = buildStyles => {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  const useStyles = () => styleSheets[useContext(ColorSchemeContext)];
  return useStyles;
};
