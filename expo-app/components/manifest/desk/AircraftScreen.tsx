import type { Aircraft } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useDeskHref } from '@/hooks/manifest/useDeskData';
import { AircraftDialog } from './AircraftDialog';
import { FleetView } from './FleetView';

export function AircraftScreen(): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ aircraft?: Aircraft } | null>(null);
  return (
    <Screen title={t('manifest.aircraft')} backHref={useDeskHref()} width="narrow">
      <FleetView>
        {(fleet) => (
          <>
            <RowGroup>
              {fleet.map((aircraft) => (
                <ListRow
                  key={aircraft.id}
                  icon="airplane"
                  tone={aircraft.capacity ? 'info' : 'warning'}
                  title={aircraft.name}
                  subtitle={
                    aircraft.capacity
                      ? t('manifest.jumperCount', { count: aircraft.capacity })
                      : t('manifestDesk.noCapacity')
                  }
                  onPress={() => setDialog({ aircraft })}
                />
              ))}
            </RowGroup>
            <Button icon="add" label={t('manifestDesk.addAircraft')} onPress={() => setDialog({})} />
          </>
        )}
      </FleetView>
      {dialog && <AircraftDialog aircraft={dialog.aircraft} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
