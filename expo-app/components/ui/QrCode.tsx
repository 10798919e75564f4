import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

// Scanners need a margin of four modules. The smallest code shown has 33, which makes 4 of 41.
const MARGIN_RATIO = 0.1;

interface QrCodeProps {
  value: string;
  /** The width including the margin. */
  size: number;
  label: string;
}

/** Black on white in both themes. */
export function QrCode({ value, size, label }: QrCodeProps): ReactElement {
  const margin = Math.round(size * MARGIN_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-xl"
      style={{ width: size, padding: margin, backgroundColor: 'white' }}
    >
      <QRCodeSvg value={value} size={size - 2 * margin} />
    </View>
  );
}
