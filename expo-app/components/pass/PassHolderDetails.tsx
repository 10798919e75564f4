import type { PassHolder } from '@loadcall/shared/models/pass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { translatePassCategory } from './passCategory';

function Detail({ label, value }: { label: string; value: string | null }): ReactElement | null {
  if (!value) return null;
  return (
    <View accessible className="max-w-full gap-0.5">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function PassHolderDetails({ holder }: { holder: PassHolder }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Text variant="title" size={26}>
        {holder.holderName}
      </Text>
      <View className="flex-row flex-wrap gap-x-8 gap-y-3">
        <Detail label={t('pass.category')} value={translatePassCategory(t, holder.category)} />
        <Detail label={t('pass.delegation')} value={holder.delegation} />
        <Detail label={t('pass.bib')} value={holder.bib} />
      </View>
    </View>
  );
}
