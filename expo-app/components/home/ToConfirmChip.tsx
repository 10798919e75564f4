import type { Competition } from '@loadcall/shared/models/competition';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { useToConfirmCount } from '@/hooks/notices/useNotices';

interface ToConfirmChipProps {
  competitions: Competition[];
  /** Omit it inside another link. */
  href?: Href;
}

export function ToConfirmChip({ competitions, href }: ToConfirmChipProps): ReactElement | null {
  const { t } = useTranslation();
  const noticeCount = useToConfirmCount(competitions);
  if (noticeCount === 0) return null;
  const chip = (
    <Chip
      tone="warning"
      icon="alert-circle"
      label={t('home.toConfirm', { value: noticeCount })}
      className="self-start"
    />
  );
  return href ? (
    <Touchable href={href} className="min-h-11 max-w-full justify-center">
      {chip}
    </Touchable>
  ) : (
    chip
  );
}
