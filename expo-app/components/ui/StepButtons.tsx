import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import { Button } from './Button';
import { IconButton } from './IconButton';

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
  const { isLargeText } = useLayout();
  const previousProps = {
    variant: 'secondary',
    label: t('common.previous'),
    disabled: isLoading,
    onPress: onPrevious,
  } as const;
  return (
    <View className="items-center border-t border-border bg-surface px-4 py-3">
      <View className="w-full max-w-[640px] flex-row justify-end gap-2">
        {onPrevious &&
          (isLargeText ? (
            <IconButton icon="chevron-back" {...previousProps} />
          ) : (
            <Button {...previousProps} />
          ))}
        <Button
          label={nextLabel ?? t('common.next')}
          disabled={isNextDisabled}
          isLoading={isLoading}
          onPress={onNext}
          className="min-w-40 shrink grow md:grow-0"
        />
      </View>
    </View>
  );
}
