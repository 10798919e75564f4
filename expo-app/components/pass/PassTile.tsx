import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePasses, type PassScope } from '@/hooks/pass/usePasses';
import { translatePassCategory } from './passCategory';
import { getScopeHref } from './passScope';

/**
 * Renders nothing when the device has no pass in `scope`. With an empty scope it opens `/pass`, which
 * works offline even after the cached event and competition records are lost.
 */
export function PassTile(scope: PassScope): ReactElement | null {
  const { t } = useTranslation();
  const [pass] = usePasses(scope);
  if (!pass) return null;
  return (
    <Card variant="highlight" isPadded={false}>
      <ListRow
        icon="qr-code"
        title={t('pass.title')}
        subtitle={t('pass.tileSubtitle', { category: translatePassCategory(t, pass.category) })}
        href={`${getScopeHref(scope)}/pass`}
      />
    </Card>
  );
}
