import { createContext, useContext } from 'react';

import palette from './palette.json';

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'Fraunces-SemiBold',
};

export const FONT_ASSETS = {
  [FONTS.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [FONTS.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [FONTS.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  [FONTS.display]: require('../../assets/fonts/Fraunces-SemiBold.ttf'),
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 32 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  header: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

/**
 * Headings start large, so they scale less than body text: at 200% they are still larger than it,
 * and a long word still fits a 320-point phone.
 */
export const MAX_FONT_SCALES = { display: 1.4, section: 1.75 };

/** The limit for text that covers or displaces the main content, such as a header or a toast. */
export const PINNED_MAX_FONT_SCALE = 1.4;

export const SPACING = { screen: 16, gap: 12 };
export const RADIUS = { control: 10, card: 12, hero: 20, pill: 999 };
export const TOUCH_TARGET = 48;
export const ANIMATION_MS = 200;

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    /** Foreground and background pairs for tags, notices and icon tiles. */
    tones: {
      neutral: { color: colors.textMuted, backgroundColor: colors.surfaceVariant },
      bare: { color: colors.textMuted },
      plain: { color: colors.text, backgroundColor: colors.surfaceVariant },
      primary: { color: colors.primary, backgroundColor: colors.primaryContainer },
      success: { color: colors.success, backgroundColor: colors.successContainer },
      warning: { color: colors.warning, backgroundColor: colors.warningContainer },
      error: { color: colors.error, backgroundColor: colors.errorContainer },
    },
    /** Returns the repeating accent colour of a hall or a picture placeholder, and its tint. */
    getAccent(index) {
      const color = colors.accents[index % colors.accents.length];
      return { color, backgroundColor: `${color}1F` };
    },
  };
}

export const THEMES = {
  light: createTheme(palette.light, false),
  dark: createTheme(palette.dark, true),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns an accent index that is the same for `text` on every screen and launch. */
export function getAccentIndex(text) {
  return [...text].reduce((sum, character) => sum + character.codePointAt(0), 0);
}

export function createNavigationTheme({ colors, isDark }) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      textMuted: colors.textMuted,
      border: colors.outline,
      notification: colors.primary,
    },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.semiBold),
      bold: createFont(FONTS.bold),
      heavy: createFont(FONTS.bold),
    },
  };
}

export function createPaperTheme({ colors, isDark }, paperDefaults) {
  return {
    dark: isDark,
    version: 3,
    colors: {
      ...paperDefaults.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.backdrop,
      elevation: { ...paperDefaults.colors.elevation, level3: colors.surface },
    },
    fonts: {
      ...paperDefaults.fonts,
      bodyMedium: TYPOGRAPHY.body,
      labelLarge: TYPOGRAPHY.bodyStrong,
    },
  };
}
