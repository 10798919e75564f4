import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { UnitControls } from './UnitControls';

export function UnitsButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="options"
        label={t('weather.unitsTitle')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('weather.unitsTitle')}
          onClose={closeDialog}
          actions={<Button label={t('common.done')} onPress={closeDialog} />}
        >
          <UnitControls />
        </Dialog>
      )}
    </>
  );
}
