import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDistinctScans } from '@/hooks/useDistinctScans';
import { Camera, CameraView } from '@/services/camera';
import { Viewfinder } from './Viewfinder';

export interface ScannerProps {
  hint: string;
  onScan: (payload: string) => void;
}

export default function CameraScanner({ hint, onScan }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const handleScan = useDistinctScans(onScan);
  const [status, setStatus] = useState<'pending' | 'available' | 'unavailable'>('pending');

  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) =>
      setStatus(granted ? 'available' : 'unavailable'),
    );
  }, []);

  async function requestPermissionAgain(): Promise<void> {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) setStatus('available');
    else if (!canAskAgain) await Linking.openSettings();
  }

  if (status === 'unavailable') {
    return (
      <View className="gap-3">
        <Banner icon="camera-outline" message={t('scanner.unavailable')} />
        <Button
          variant="secondary"
          label={t('scanner.allow')}
          onPress={() => void requestPermissionAgain()}
        />
      </View>
    );
  }
  return (
    <Viewfinder hint={hint}>
      {status === 'available' && isFocused && (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setStatus('unavailable')}
        />
      )}
    </Viewfinder>
  );
}
