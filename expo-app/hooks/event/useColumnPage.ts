import type { Competition } from '@loadcall/shared/models/competition';
import { useState } from 'react';
import { useLayout } from '@/hooks/ui/useLayout';

// Includes a share of the page's padding and of the time column.
const MIN_COLUMN_WIDTH = 260;

export interface ColumnPage {
  sports: Competition[];
  pageIndex: number;
  pageCount: number;
  setPageIndex: (pageIndex: number) => void;
}

/** As many of `sports` as fit side by side. Null where fewer than two do, and the timeline is shown. */
export function useColumnPage(sports: Competition[]): ColumnPage | null {
  const { isWide, isLargeText, contentWidth, textScale } = useLayout();
  const [requestedPageIndex, setPageIndex] = useState(0);
  const columnCount = Math.min(sports.length, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * textScale)));
  if (!isWide || isLargeText || columnCount < 2) return null;

  const pageCount = Math.ceil(sports.length / columnCount);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const firstIndex = Math.min(pageIndex * columnCount, sports.length - columnCount);
  return { sports: sports.slice(firstIndex, firstIndex + columnCount), pageIndex, pageCount, setPageIndex };
}
