import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '../constants/theme';
import type { Preferences } from '../lib/preferences';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ appearance, children }: PropsWithChildren<Pick<Preferences, 'appearance'>>) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

const lightStyleCache = new WeakMap<object, unknown>();
const darkStyleCache = new WeakMap<object, unknown>();

function getCachedStyles<Styles>(createStyles: (colors: Colors) => Styles, isDark: boolean): Styles {
  const cache = isDark ? darkStyleCache : lightStyleCache;
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(isDark ? darkColors : lightColors));
  return cache.get(createStyles) as Styles;
}

/** Runs a module-level `createStyles` once for each theme. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  return getCachedStyles(createStyles, useTheme().isDark);
}
