import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';

/** The countdown is outside the banner, so that a screen reader does not announce every second. */
export function LockoutNotice({ remainingTime }: { remainingTime: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="time" message={t('errors.device_locked')} />
      <Text role="timer" variant="heading" align="center" isTabular>
        {t('unlock.lockedOut', { time: remainingTime })}
      </Text>
    </>
  );
}
