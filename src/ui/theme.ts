import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { palettes, type Palette } from './palettes';

export const metrics = { gutter: 16, radius: 16, target: 44, wideFrom: 900, formWidth: 420 };

export const PaletteContext = createContext(palettes.light);
export const usePalette = () => useContext(PaletteContext);

/** Gives a hook for these styles, which are built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const built = new Map<Palette, Styles>();
  const stylesFor = (palette: Palette) => {
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(usePalette());
  };
}

export function useWide(): boolean {
  return useWindowDimensions().width >= metrics.wideFrom;
}

export const ReducedMotionContext = createContext(false);
export const useReducedMotion = () => useContext(ReducedMotionContext);

/** The system's setting, which the root hands down so that it is known before anything moves. */
export function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listening = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listening.remove();
  }, []);
  return reduced;
}
