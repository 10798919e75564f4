import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { SPORT_STYLES } from '@/constants/sports';
import { useEvent } from '@/hooks/event/useEvent';
import { useJoinedSports } from '@/hooks/event/useJoinedSports';
import { JoinButton } from './JoinButton';
import { NoSports } from './NoSports';

export function SportChooser({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sports } = useEvent();
  const { joinedSports } = useJoinedSports();
  if (sports.length === 0) return <NoSports />;
  return (
    <ScrollBody width="narrow">
      <View className="gap-1 py-2">
        <Text role="heading" aria-level={2} variant="title">
          {t('event.chooseSports')}
        </Text>
        <Text tone="muted">{t('event.chooseSportsMessage')}</Text>
      </View>
      <RowGroup>
        {sports.map((sport) => (
          <ListRow
            key={sport.id}
            {...SPORT_STYLES[sport.sport]}
            title={sport.name}
            subtitle={sport.venueName}
            actions={<JoinButton sport={sport} />}
          />
        ))}
      </RowGroup>
      <Button label={t('common.done')} disabled={joinedSports.length === 0} onPress={onDone} />
      <Button variant="secondary" icon="qr-code-outline" label={t('common.scanCode')} href="/scan" />
    </ScrollBody>
  );
}
