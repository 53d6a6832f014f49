import { memo, type ReactNode } from 'react';
import type { LineChartRenderer } from 'react-native-chart-kit/v2';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

interface FadeProps {
  id: string;
  stops: { offset: string; color: string; opacity: number }[];
}

/** The fill under a line, from top to bottom. */
const Fade = memo(
  function Fade({ id, stops }: FadeProps) {
    return (
      <LinearGradient id={id} x1="0%" x2="0%" y1="0%" y2="100%">
        {stops.map(({ offset, color, opacity }) => (
          <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
        ))}
      </LinearGradient>
    );
  },
  (last, next) => JSON.stringify(last) === JSON.stringify(next),
);

const Contents = ({ children }: { children: ReactNode }): ReactNode => children;
const Nothing = (): null => null;

/**
 * Draws the library's paths and dots alone. Its own renderer adds a dozen layers, two grounds and the axis
 * labels, all empty here, and each is a native view to update whenever the figures change.
 */
export const plotRenderer: LineChartRenderer = {
  Surface: Svg,
  Defs,
  LinearGradient: Fade,
  Path,
  Circle,
  Line,
  Group: Contents,
  Rect: Nothing,
  Text: Nothing,
  capabilities: { text: false },
};
