import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** Sorts the cells of `container` around the focused one, which would lose the focus if it were moved. */
function sortCells(container: HTMLElement): void {
  const cells = [...container.querySelectorAll<HTMLElement>(':scope > [data-index]')];
  cells.sort((first, second) => Number(first.dataset.index) - Number(second.dataset.index));
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);
  for (let index = anchorIndex; index > 0; index -= 1) {
    const [previousCell, cell] = cells.slice(index - 1);
    if (previousCell && previousCell.nextElementSibling !== cell) cell?.before(previousCell);
  }
  for (let index = anchorIndex; index < cells.length; index += 1) {
    const [cell, nextCell] = cells.slice(index);
    if (nextCell && nextCell.previousElementSibling !== cell) cell?.after(nextCell);
  }
}

/** FlashList positions recycled cells without reordering them, but Tab and screen readers follow the DOM. */
export function ListCell({
  index,
  ref,
  onLayout,
  ...props
}: ViewProps & { index: number; ref: Ref<View | null> }): ReactElement {
  const viewRef = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => viewRef.current, []);
  useLayoutEffect(() => {
    const container = viewRef.current instanceof HTMLElement && viewRef.current.parentElement;
    if (container) sortCells(container);
  }, [index]);

  // A browser's measurement arrives late, and FlashList throws on an index that a shorter list no longer has.
  function handleLayout(event: LayoutChangeEvent): void {
    const cell = viewRef.current;
    if (cell instanceof HTMLElement && cell.dataset.index === String(index)) onLayout?.(event);
  }

  const webProps = { dataSet: { index } };
  return <View ref={viewRef} onLayout={handleLayout} {...webProps} {...props} />;
}
