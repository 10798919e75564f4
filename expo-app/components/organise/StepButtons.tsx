import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

interface StepButtonsProps {
  onPrevious?: () => void;
  onNext: () => void;
  nextLabel?: string;
  isNextDisabled?: boolean;
  isLoading?: boolean;
}

/** The `footer` of a screen that goes in steps. */
export function StepButtons({
  onPrevious,
  onNext,
  nextLabel,
  isNextDisabled,
  isLoading,
}: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center border-t border-border bg-surface px-4 py-3">
      <View className="w-full max-w-[640px] flex-row flex-wrap justify-end gap-2">
        {onPrevious && (
          <Button
            variant="secondary"
            label={t('common.previous')}
            disabled={isLoading}
            onPress={onPrevious}
          />
        )}
        <Button
          label={nextLabel ?? t('common.next')}
          disabled={isNextDisabled}
          isLoading={isLoading}
          onPress={onNext}
          className="min-w-40 grow md:grow-0"
        />
      </View>
    </View>
  );
}
