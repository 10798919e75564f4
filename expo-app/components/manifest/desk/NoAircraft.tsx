import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { AircraftDialog } from './AircraftDialog';

export function NoAircraft(): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <EmptyState
      icon="airplane"
      title={t('manifestDesk.noAircraft')}
      action={{ label: t('manifestDesk.addAircraft'), onPress: () => setIsAdding(true) }}
    >
      {isAdding && <AircraftDialog onClose={() => setIsAdding(false)} />}
    </EmptyState>
  );
}
