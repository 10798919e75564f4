import type { Photo } from '@loadcall/shared/models/photo';
import { getVenueDate, type VenueZone } from '@loadcall/shared/time/venueTime';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { PhotoTile } from './PhotoTile';

const MIN_COLUMN_COUNT = 3;
const TILE_WIDTH = 200;

interface GridRow {
  date: string;
  isFirstOfDay: boolean;
  photos: [Photo, ...Photo[]];
}

/** Each venue day starts a new row. */
function buildRows(photos: Photo[], columnCount: number, zone: VenueZone): GridRow[] {
  const rows: GridRow[] = [];
  for (const photo of photos) {
    const date = getVenueDate(photo.createdAt, zone);
    const lastRow = rows.at(-1);
    if (lastRow?.date === date && lastRow.photos.length < columnCount) lastRow.photos.push(photo);
    else rows.push({ date, isFirstOfDay: lastRow?.date !== date, photos: [photo] });
  }
  return rows;
}

function PhotoRow({ row, columnCount }: { row: GridRow; columnCount: number }): ReactElement {
  const { formatDay } = useFormat();
  return (
    <>
      {row.isFirstOfDay && (
        <View className="pb-2 pt-3">
          <SectionLabel label={formatDay(row.date, 'long')} />
        </View>
      )}
      <View className="-mx-[3px] flex-row md:-mx-1">
        {row.photos.map((photo, columnIndex) => (
          <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
            <PhotoTile photo={photo} />
          </View>
        ))}
      </View>
    </>
  );
}

interface PhotoGridProps {
  photos: Photo[];
  header: ReactNode;
  onRefresh: () => unknown;
  onEndReached: () => void;
}

export function PhotoGrid({ photos, ...listProps }: PhotoGridProps): ReactElement {
  const { zone } = useCompetition();
  const { contentWidth } = useLayout();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / TILE_WIDTH));
  const rows = useMemo(() => buildRows(photos, columnCount, zone), [photos, columnCount, zone]);
  return (
    <List
      data={rows}
      keyExtractor={(row) => row.photos[0].id}
      getItemType={(row) => Number(row.isFirstOfDay)}
      renderItem={({ item }) => <PhotoRow row={item} columnCount={columnCount} />}
      onEndReachedThreshold={1}
      hasGaps={false}
      width="full"
      {...listProps}
    />
  );
}
