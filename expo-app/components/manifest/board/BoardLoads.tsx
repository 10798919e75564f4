import { listBoardPages } from '@loadcall/shared/manifest/boardPages';
import type { Load } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { BoardRow } from './BoardRow';
import { BoardText, useBoardScale } from './BoardText';

const MIN_ROW_HEIGHT = 82;
const ROW_GAP = 8;

export function BoardMessage({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-1 justify-center">
      <BoardText size={52} weight="bold" tone="muted" align="center">
        {message}
      </BoardText>
    </View>
  );
}

interface BoardLoadsProps {
  loads: Load[];
  countdownMode: CountdownMode;
  /** Grows by one whenever the page should turn. */
  turnCount: number;
}

export function BoardLoads({ loads, countdownMode, turnCount }: BoardLoadsProps): ReactElement {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const [availableHeight, setAvailableHeight] = useState(0);
  const gap = ROW_GAP * scale;
  const rowCount = Math.max(1, Math.floor((availableHeight + gap) / (MIN_ROW_HEIGHT * scale + gap)));
  const pages = listBoardPages(loads, rowCount);
  const pageIndex = turnCount % pages.length;
  const pageLoads = pages[pageIndex] ?? [];
  if (pageLoads.length === 0)
    return <BoardMessage message={loads.length > 0 ? t('manifest.noOpenLoads') : t('manifest.empty')} />;
  return (
    <View className="flex-1" style={{ gap }}>
      <View
        className="flex-1 overflow-hidden"
        style={{ gap }}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      >
        {pageLoads.map((load) => (
          <BoardRow
            key={load.id}
            load={load}
            countdownMode={countdownMode}
            height={(availableHeight + gap) / rowCount - gap}
          />
        ))}
      </View>
      <BoardText size={15} tone="muted" align="center" isTabular>
        {t('hangarBoard.page', { number: pageIndex + 1, total: pages.length })}
      </BoardText>
    </View>
  );
}
