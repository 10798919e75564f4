import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useDesk, useDeskHref } from '@/hooks/manifest/useDeskData';
import { FleetView } from './FleetView';
import { LoadForm } from './LoadForm';
import { PrintLoadsButton } from './PrintLoadsButton';

export function LoadEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { loadId } = useLocalSearchParams<{ loadId?: string }>();
  const deskHref = useDeskHref();
  const load = useDesk().manifest.loads.find(({ id }) => id === loadId);
  if (loadId && !load) return <Redirect href={deskHref} />;
  return (
    <Screen
      title={load ? t('manifest.loadNumber', { number: load.number }) : t('manifestDesk.newLoad')}
      backHref={deskHref}
      actions={load && <PrintLoadsButton loads={[load]} />}
      isScrollable={false}
    >
      <FleetView>{(fleet) => <LoadForm key={loadId} load={load} fleet={fleet} />}</FleetView>
    </Screen>
  );
}
