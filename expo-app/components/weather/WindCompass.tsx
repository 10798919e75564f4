import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/ui/useTheme';

const SIZE = 120;
const TICK_DEGREES = Array.from({ length: 35 }, (_, index) => (index + 1) * 10).filter(
  (degrees) => degrees > 20 && degrees < 340,
);

/** The arrow flies with the wind. Adjacent text gives the direction to the screen reader. */
export function WindCompass({ windFromDeg }: { windFromDeg: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="-60 -60 120 120">
        <Circle r={59} fill={colors.page} stroke={colors.border} />
        {TICK_DEGREES.map((degrees) => (
          <Line
            key={degrees}
            y1={-53}
            y2={degrees % 90 === 0 ? -43 : -49}
            stroke={degrees % 90 === 0 ? colors.foreground : colors.outline}
            strokeWidth={1.5}
            transform={`rotate(${degrees})`}
          />
        ))}
        <Path
          d="M-3,-37H3V12L14,8L0,38L-14,8L-3,12Z"
          fill={colors.accent}
          stroke={colors.accent}
          strokeLinejoin="round"
          transform={`rotate(${windFromDeg})`}
        />
      </Svg>
      <Text variant="small" weight="bold" align="center" maxScale={1} className="absolute top-1 w-full">
        {t('weather.compass.n')}
      </Text>
    </View>
  );
}
