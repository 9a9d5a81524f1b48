import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  page: '#F1F2F4',
  card: '#FFFFFF',
  panel: '#E0E0E0',
  stripe: '#E9ECF0',
  border: '#858C97',
  text: '#000000',
  mutedText: '#555555',
  primary: '#092955',
  onPrimary: '#FFFFFF',
  danger: '#A31515',
  onDanger: '#FFFFFF',
  tableHeader: '#092955',
  onTableHeader: '#FFFFFF',
  tabBar: 'rgba(226, 229, 234, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { background: '#E0E0E0', text: '#333333' },
    info: { background: '#DBE6F7', text: '#092955' },
    success: { background: '#DBEFDF', text: '#14532D' },
    warning: { background: '#FCEBC5', text: '#664000' },
    danger: { background: '#FADEDC', text: '#8F1212' },
  },
};

const DARK_COLORS = {
  page: '#0B1220',
  card: '#182235',
  panel: '#2A364C',
  stripe: '#1F2B41',
  border: '#74819A',
  text: '#F1F2F4',
  mutedText: '#B4BCCA',
  primary: '#A9C7F5',
  onPrimary: '#071E40',
  danger: '#FF9D94',
  onDanger: '#3D0705',
  tableHeader: '#1F3A66',
  onTableHeader: '#D3E3FC',
  tabBar: 'rgba(42, 54, 76, 0.92)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { background: '#344158', text: '#E4E8EF' },
    info: { background: '#1F3A66', text: '#D3E3FC' },
    success: { background: '#17402A', text: '#BDEBCB' },
    warning: { background: '#4D3708', text: '#FCE0A2' },
    danger: { background: '#571C19', text: '#FFD0CB' },
  },
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SIZES = {
  touchTarget: 48,
  gutter: 16,
  gap: 10,
  cardPadding: 15,
  cardRadius: 10,
  inputRadius: 8,
  tileRadius: 25,
  tabBarHeight: 65,
  maxContentWidth: 720,
};

// WCAG asks for 200%. iOS goes past 350%, where headers and footers would fill the screen.
export const MAX_TEXT_SCALE = 2;

export const SHADOW = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.16)' };

/** Centers content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
};

export const ColorSchemeContext = createContext('light');

export function useColorSchemeName() {
  return useContext(ColorSchemeContext);
}

export function useColors() {
  return COLOR_SCHEMES[useColorSchemeName()];
}

/** Returns a hook that gives `buildStyles(colors)` for the current color scheme. */
export function createStylesHook(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useColorSchemeName()];
  };
}
