import { memo } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { palette, type Ink } from '../../theme';
import { EARLIER_DASHES } from './LinePlot';

const SIZE = { width: 16, height: 10 };

/** A sample of one of a chart's two lines or two kinds of bar, to stand before its name. */
export const ChartKey = memo(function ChartKey({
  kind,
  earlier = false,
  ink,
}: {
  kind: 'line' | 'bars';
  earlier?: boolean;
  ink: Ink;
}) {
  return (
    <Svg aria-hidden {...SIZE} style={{ flexShrink: 0 }}>
      {kind === 'bars' ? (
        <Rect x={3} width={10} height={10} rx={3} fill={earlier ? palette.earlierBar : palette.brand} />
      ) : (
        <Line
          x1={1}
          x2={15}
          y1={5}
          y2={5}
          stroke={palette[ink]}
          strokeWidth={earlier ? 1.5 : 2.5}
          strokeLinecap="round"
          strokeDasharray={earlier ? EARLIER_DASHES : undefined}
        />
      )}
    </Svg>
  );
});
