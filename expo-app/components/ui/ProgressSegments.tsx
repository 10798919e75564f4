import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/constants/tones';
import { getAccessibilityProps } from './accessibilityProps';

const MAX_SEGMENT_COUNT = 20;

interface ProgressSegmentsProps {
  value: number;
  total: number;
  tone?: Tone;
  /** Omit it when adjacent text says the same. */
  label?: string;
}

export function ProgressSegments({
  value,
  total,
  tone = 'accent',
  label,
}: ProgressSegmentsProps): ReactElement {
  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((value * segmentCount) / total);
  return (
    <View
      {...getAccessibilityProps('progressbar', label, { 'aria-hidden': true })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      className="flex-row gap-1"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < filledCount ? TONE_CLASSES[tone].solid : 'bg-raised'}`}
        />
      ))}
    </View>
  );
}
