import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { useLayout } from '@/hooks/ui/useLayout';

export interface RankLine {
  id: string;
  color: string;
  /** The distance from the top of the chart after each round. Null leaves the round out. */
  offsets: (number | null)[];
}

interface RankLinesProps {
  lines: RankLine[];
  height: number;
  marksEveryRound?: boolean;
}

/** Rounds divide the width equally and follow the reading direction. Earlier lines are drawn on top. */
export function RankLines({ lines, height, marksEveryRound }: RankLinesProps): ReactElement {
  const { isRtl } = useLayout();
  const [width, setWidth] = useState(0);

  function renderLine({ id, color, offsets }: RankLine): ReactElement {
    const points = offsets.flatMap((y, index) => {
      const distance = ((index + 0.5) * width) / offsets.length;
      return y === null ? [] : [{ x: isRtl ? width - distance : distance, y }];
    });
    return (
      <G key={id}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.slice(marksEveryRound ? 0 : -1).map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={4} fill={color} />
        ))}
      </G>
    );
  }

  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {[...lines].reverse().map(renderLine)}
        </Svg>
      )}
    </View>
  );
}
