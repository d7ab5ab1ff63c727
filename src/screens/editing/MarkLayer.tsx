import { StyleSheet } from 'react-native';
import Svg, { Polyline, Rect } from 'react-native-svg';
import { markLooks } from '../../../contract/edit-kinds';
import type { Mark } from '../../../contract/editing';
import { fixedColours } from '../../ui/palettes';

interface Props {
  marks: Mark[];
  /** The note that is being written. */
  chosen?: Mark;
  width: number;
  height: number;
}

const colourOf = ({ kind }: Mark) =>
  `rgb(${markLooks[kind].rgb.map((share) => Math.round(share * 255)).join()})`;

/** The marks that are not yet in the PDF, over the picture of its page. */
export function MarkLayer({ marks, chosen, width, height }: Props) {
  function draw(mark: Mark, key: number) {
    if (mark.kind === 'pen') {
      const points = [mark.points[0]!, ...mark.points].map(
        ([x, y]) => `${x * width},${y * height}`,
      );
      return (
        <Polyline
          key={key}
          points={points.join(' ')}
          fill="none"
          stroke={colourOf(mark)}
          strokeWidth={markLooks.pen.width * width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    }
    if (mark.kind === 'highlight') {
      const [[x1, y1], [x2, y2]] = [mark.from, mark.to];
      const place = { x: Math.min(x1, x2) * width, y: Math.min(y1, y2) * height };
      const size = { width: Math.abs(x2 - x1) * width, height: Math.abs(y2 - y1) * height };
      return <Rect key={key} {...place} {...size} fill={colourOf(mark)} opacity={0.45} />;
    }
    const side = markLooks.note.side * width;
    return (
      <Rect
        key={key}
        x={mark.at[0] * width - side / 2}
        y={mark.at[1] * height - side / 2}
        width={side}
        height={side}
        fill={colourOf(mark)}
        stroke={fixedColours.ink}
        strokeWidth={mark === chosen ? 2 : 0}
      />
    );
  }

  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {marks.map(draw)}
    </Svg>
  );
}
