import type { Competition } from '@loadcall/shared/models/competition';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { useLayout } from '@/hooks/ui/useLayout';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint?: string;
  href: Href;
}

function Tile({ icon, tone, title, hint, href }: TileProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Card href={href} isPadded={false} className={`gap-3 py-4 pe-2 ps-4 ${isLargeText ? '' : 'flex-1'}`}>
      <IconTile icon={icon} tone={tone} />
      <View className="gap-0.5">
        <Text weight="bold">{title}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

function TileRow({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useLayout();
  return <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>{children}</View>;
}

export function ActionTiles({ competition }: { competition: Competition }): ReactElement {
  const { t } = useTranslation();
  const path = `/competitions/${competition.id}`;
  return (
    <>
      <Section label={t('organise.desks')}>
        <TileRow>
          {(competition.hasAircraft || competition.sport === 'parachuting') && (
            <Tile
              icon="airplane"
              tone="accent"
              title={t('organise.links.manifestDesk')}
              hint={t('organise.manifestDeskHint')}
              href={`${path}/organise/manifest`}
            />
          )}
          <Tile
            icon="podium"
            tone="accent"
            title={t('organise.links.judgesDesk')}
            hint={t('organise.judgesDeskHint')}
            href={`${path}/organise/judging`}
          />
        </TileRow>
      </Section>
      <Section label={t('organise.publish')}>
        <TileRow>
          <Tile
            icon="megaphone"
            tone="info"
            title={t('organise.links.notice')}
            href={`${path}/organise/notice`}
          />
          <Tile
            icon="calendar"
            tone="info"
            title={t('organise.links.activity')}
            href={`${path}/organise/activity`}
          />
        </TileRow>
        <TileRow>
          <Tile icon="camera" tone="info" title={t('organise.links.upload')} href={`${path}/upload`} />
          <Tile
            icon="images"
            tone="info"
            title={t('organise.links.review')}
            href={`${path}/organise/review`}
          />
        </TileRow>
      </Section>
    </>
  );
}
