import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import type { FileKind } from '../../contract/file-kinds';
import { extensionOf } from '../../contract/names';
import { fixedColours, kindColours } from './palettes';

interface Props {
  kind: FileKind;
  /** The file's name, whose extension is written on the sheet. */
  name: string;
  size?: number;
}

export const KindIcon = memo(function KindIcon({ kind, name, size = 30 }: Props) {
  const letters = extensionOf(name)
    .replace(/^(doc|xls|ppt)[xm]$/, '$1')
    .slice(0, 4)
    .toUpperCase();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 30 30">
      <Path
        d="M6 1h12l9 9v16a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V4a3 3 0 0 1 3-3z"
        fill={kindColours[kind]}
      />
      <Path d="M18 1l9 9h-7a2 2 0 0 1-2-2z" fill={fixedColours.paper} fillOpacity={0.45} />
      <Text
        x={15}
        y={23.5}
        textAnchor="middle"
        fontFamily="sans-serif"
        fontSize={letters.length > 3 ? 7 : 8.5}
        fontWeight="700"
        fill={fixedColours.paper}
      >
        {letters}
      </Text>
    </Svg>
  );
});
