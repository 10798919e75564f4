import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IsInsideBodyContext } from './bodyLayout';
import { Card } from './Card';
import { Pulse } from './motion/Pulse';
import { ScrollBody } from './ScrollBody';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const content = (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} className="gap-3">
            <View className="h-4 w-1/2 rounded-full bg-raised" />
            <View className="h-3 w-4/5 rounded-full bg-raised" />
            <View className="h-3 w-1/3 rounded-full bg-raised" />
          </Card>
        ))}
      </View>
    </Pulse>
  );
  return use(IsInsideBodyContext) ? content : <ScrollBody>{content}</ScrollBody>;
}
