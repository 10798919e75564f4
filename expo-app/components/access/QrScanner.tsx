import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useDistinctScans } from '@/hooks/access/useDistinctScans';
import { loadCamera } from '@/services/device/camera';
import { FormIntro } from './FormIntro';
import { Viewfinder } from './Viewfinder';

interface QrScannerProps {
  hint: string;
  onScan: (payload: string) => void;
}

interface CameraAccess {
  CameraView: typeof CameraView;
  granted: boolean;
  canAskAgain: boolean;
}

async function requestCameraAccess(): Promise<CameraAccess> {
  const { Camera, CameraView } = await loadCamera();
  return { CameraView, ...(await Camera.requestCameraPermissionsAsync()) };
}

function openSettingsIfBlocked({ granted, canAskAgain }: CameraAccess): void {
  if (!granted && !canAskAgain) void Linking.openSettings();
}

export function QrScanner({ hint, onScan }: QrScannerProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const handleScan = useDistinctScans(onScan);
  const [hasMountError, setHasMountError] = useState(false);
  const { mutate: requestAccess, data: access, isError } = useMutation({ mutationFn: requestCameraAccess });

  useEffect(() => requestAccess(), [requestAccess]);

  function retryAccess(): void {
    setHasMountError(false);
    requestAccess(undefined, { onSuccess: openSettingsIfBlocked });
  }

  if (isError)
    return (
      <Banner message={t('errors.offline')} action={{ label: t('common.retry'), onPress: retryAccess }} />
    );
  if (hasMountError || access?.granted === false) {
    return (
      <Card role="alert" variant="dashed" className="gap-2">
        <FormIntro icon="camera-outline" message={t('scanner.unavailable')} />
        <Button label={t('scanner.allow')} onPress={retryAccess} />
      </Card>
    );
  }
  return (
    <Viewfinder hint={hint}>
      {access && isFocused && (
        <access.CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setHasMountError(true)}
        />
      )}
    </Viewfinder>
  );
}
