import type { EventPass } from '@loadcall/shared/models/pass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { QrCode } from '@/components/ui/QrCode';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPORT_STYLES } from '@/constants/sports';
import { useMaximumBrightness } from '@/hooks/device/useMaximumBrightness';
import { useLayout } from '@/hooks/ui/useLayout';
import { PassHolderDetails } from './PassHolderDetails';

const MAX_QR_SIZE = 320;
// The padding of the page and of the card, and the card's border, on both sides.
const HORIZONTAL_INSET = 66;

export function PassCard({ pass }: { pass: EventPass }): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useLayout();
  useMaximumBrightness();
  return (
    <Card variant="highlight" isPadded={false} className="w-full max-w-[420px] self-center">
      <View className="items-center p-4">
        <QrCode
          value={pass.qrPayload}
          size={Math.min(MAX_QR_SIZE, contentWidth - HORIZONTAL_INSET)}
          label={t('pass.qrLabel')}
        />
      </View>
      <View className="gap-3 border-t border-border p-4">
        <SectionLabel label={pass.eventName} tone="accent" />
        <PassHolderDetails holder={pass} />
        <View className="flex-row flex-wrap gap-2">
          {pass.eventId !== null &&
            pass.sports.map(({ id, name, sport }) => (
              <Chip key={id} label={name} tone={SPORT_STYLES[sport].tone} />
            ))}
          <Chip icon="checkmark-circle" label={t('pass.offline')} />
        </View>
      </View>
    </Card>
  );
}
