import type { PassCheck } from '@loadcall/shared/models/pass';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QrScanner } from '@/components/access/QrScanner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { api } from '@/services/api/httpClient';
import { joinDetails } from '@/utils/text/bidi';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { PassHolderDetails } from './PassHolderDetails';

function PassCheckResult({ result, sportName }: { result: PassCheck; sportName: string }): ReactElement {
  const { t } = useTranslation();
  const tone = result.valid ? 'success' : 'danger';
  const title = result.valid ? t('passCheck.valid') : t('passCheck.invalid');
  useAnnouncement(joinDetails(title, result.valid && result.holderName));
  return (
    <Card role="alert" variant="highlight" tone={tone} className="gap-3">
      <View className="flex-row items-center gap-2">
        <Icon name={result.valid ? 'checkmark-circle' : 'close-circle'} size={32} tone={tone} />
        <Text variant="title" tone={tone} className="min-w-0 flex-1">
          {title}
        </Text>
      </View>
      {result.valid && !result.isEntered && (
        <Chip
          tone="warning"
          icon="warning"
          label={t('passCheck.notEntered', { sport: sportName })}
          className="self-start"
        />
      )}
      {result.valid ? <PassHolderDetails holder={result} /> : <Text>{t('passCheck.invalidReason')}</Text>}
    </Card>
  );
}

export function PassCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const path = `/competitions/${competition.id}`;
  const checkMutation = useMutation({
    mutationFn: (qrPayload: string) => api.post<PassCheck>(`${path}/passes/check`, { qrPayload }),
  });
  return (
    <Screen
      title={t('passCheck.title')}
      subtitle={competition.name}
      backHref={`${path}/organise`}
      width="narrow"
    >
      <QrScanner
        hint={checkMutation.isPending ? t('common.loading') : t('passCheck.hint')}
        onScan={checkMutation.mutate}
      />
      {checkMutation.isSuccess && (
        <PassCheckResult result={checkMutation.data} sportName={competition.name} />
      )}
      {checkMutation.isError && (
        <Banner
          message={getErrorMessage(t, checkMutation.error)}
          action={{ label: t('common.retry'), onPress: () => checkMutation.mutate(checkMutation.variables) }}
        />
      )}
    </Screen>
  );
}
