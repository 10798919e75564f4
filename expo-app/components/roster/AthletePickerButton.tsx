import type { Athlete } from '@loadcall/shared/models/roster';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { buildAthleteOptions } from './athleteOptions';

interface AthletePickerButtonProps {
  label: string;
  athletes: Omit<Athlete, 'withdrawn'>[];
  preferredDelegation?: string | null;
  onSelect: (athleteId: string) => void;
}

export function AthletePickerButton({
  label,
  athletes,
  preferredDelegation,
  onSelect,
}: AthletePickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectAthlete(athleteId: string): void {
    setIsOpen(false);
    onSelect(athleteId);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={label}
        disabled={athletes.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={buildAthleteOptions(t, athletes, preferredDelegation)}
          onSelect={selectAthlete}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
