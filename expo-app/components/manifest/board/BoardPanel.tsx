import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoardStandings } from '@/components/results/BoardStandings';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { usePublicOrigin } from '@/hooks/api/useSite';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useLayout } from '@/hooks/ui/useLayout';
import { BoardText, useBoardScale } from './BoardText';

const PANEL_WIDTH = 340;
const QR_CODE_SIZE = 140;
const STANDINGS_HEADER_HEIGHT = 116;
const STANDINGS_ROW_HEIGHT = 56;

export function BoardPanel({ turnCount }: { turnCount: number }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const origin = usePublicOrigin();
  const scale = useBoardScale();
  const { isLargeText } = useLayout();
  const [standingsHeight, setStandingsHeight] = useState(0);
  const rowCount = Math.floor((standingsHeight / scale - STANDINGS_HEADER_HEIGHT) / STANDINGS_ROW_HEIGHT);
  return (
    <View className="gap-3" style={{ width: PANEL_WIDTH * scale }}>
      <View
        className="flex-1 items-center"
        onLayout={({ nativeEvent }) => setStandingsHeight(nativeEvent.layout.height)}
      >
        <View style={{ width: PANEL_WIDTH, transform: [{ scale }], transformOrigin: 'top' }}>
          {rowCount > 0 && !isLargeText && (
            <BoardStandings competition={competition} rowCount={rowCount} pageIndex={turnCount} />
          )}
        </View>
      </View>
      <Card
        isPadded={false}
        className="flex-row items-center"
        style={{ gap: 12 * scale, padding: 12 * scale }}
      >
        <QrCode
          value={`${origin}/competitions/${competition.id}/manifest`}
          size={QR_CODE_SIZE * scale}
          label={t('hangarBoard.scan')}
        />
        <BoardText size={18} weight="bold" className="min-w-0 flex-1">
          {t('hangarBoard.scan')}
        </BoardText>
      </Card>
    </View>
  );
}
