import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { palettes } from '../../ui/palettes';

/** Lies behind a transparent picture, so that black lines show on the Viewer's black. */
export function Chequer() {
  const { card, track } = palettes.light;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="chequer" width={16} height={16} patternUnits="userSpaceOnUse">
          <Rect width={16} height={16} fill={card} />
          <Path d="M0 0h8v16h8V8H0z" fill={track} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#chequer)" />
    </Svg>
  );
}
