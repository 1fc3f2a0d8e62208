import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES } from './fonts';
import { useTheme } from './ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
      fonts: {
        regular: { fontFamily: FONT_FAMILIES.normal, fontWeight: 'normal' },
        medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
        bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
      },
    }),
    [colorScheme, colors],
  );
}
