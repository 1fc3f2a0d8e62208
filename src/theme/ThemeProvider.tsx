import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, View } from 'react-native';

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './colors';

type AppearancePreference = 'system' | ColorScheme;

interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  /** The CSS variables that the color classes of tailwind.config.js read. */
  variables: ReturnType<typeof vars>;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS_BY_SCHEME[colorScheme];
  const entries = Object.entries(colors).map(([token, color]) => [`--${token}`, color] as const);
  return { colorScheme, colors, variables: vars(Object.fromEntries(entries)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Applies the color variables to a root view: the app's own, and that of each Modal. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const { variables } = useTheme();
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

interface ThemeProviderProps extends PropsWithChildren {
  appearance: AppearancePreference;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  // The platform's own parts (share sheet, text menu, scroll bars) follow the preference too.
  useEffect(() => {
    nativeColorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
}
