import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { selectTheme } from '../../util/state/settingsSlice';
import { createPaperTheme, ThemeContext, THEMES } from './theme';

export default function ThemeProvider({ children }) {
  const { appearance } = useServices();
  const themeSetting = useSelector(selectTheme);
  const systemScheme = useColorScheme();
  const theme = THEMES[themeSetting === 'system' ? systemScheme : themeSetting] ?? THEMES.light;

  // Outside its provider Paper returns its default theme. Importing that theme by name would
  // bundle every Paper component.
  const paperDefaults = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme, paperDefaults), [theme, paperDefaults]);

  // The keyboard, share sheet and map follow the native appearance.
  useEffect(() => {
    appearance.setTheme(themeSetting);
  }, [appearance, themeSetting]);

  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext.Provider>
  );
}
