/**
 * Runs in the browser, so it uses nothing from outside its body. Lists sideways page scroll, and text that is
 * clipped, leaves its card, overlaps other text, or is squeezed into so narrow a column that a word breaks.
 */
export function findLayoutProblems() {
  const TOLERANCE = 1.5;
  const MIN_WORD_BREAK_WIDTH = 180;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;
  type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScroller(element: Element, overflow: 'overflow' | 'overflowX' | 'overflowY' = 'overflow') {
    return /auto|scroll/.test(getComputedStyle(element)[overflow]);
  }

  /** Returns one box for each line that a word is on. A box has the height of the letters, not of the font. */
  function measureWords(node: Text): Box[][] {
    const halfHeight = 0.36 * parseFloat(getComputedStyle(node.parentElement!).fontSize);
    return [...node.data.matchAll(/[\p{L}\p{M}\p{N}]+|[^\s\p{Cf}]/gu)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()].map(({ left, right, y, height }) => ({
        left,
        right,
        top: y + height / 2 - halfHeight,
        bottom: y + height / 2 + halfHeight,
      }));
    });
  }

  function listTexts() {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const nodes: Text[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode as Text);
    return nodes
      .filter((node) =>
        node.parentElement!.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
      )
      .map((node) => {
        const ancestors = listAncestors(node.parentElement);
        const words = measureWords(node);
        const scroller = ancestors.find((ancestor) => isScroller(ancestor));
        return {
          label: JSON.stringify(node.data.slice(0, 40)),
          ancestors,
          scroller,
          words,
          boxes: words.flat(),
        };
      });
  }

  /** Tells whether `box` leaves an ancestor that clips it or draws a border around it. */
  function isOutsideContainer(box: Box, ancestors: Element[]) {
    return AXES.some(({ start, end, overflow }) => {
      const scrollerIndex = ancestors.findIndex((ancestor) => isScroller(ancestor, overflow));
      return ancestors.slice(0, scrollerIndex < 0 ? undefined : scrollerIndex).some((ancestor) => {
        const style = getComputedStyle(ancestor);
        if (style[overflow] === 'visible' && style.borderWidth === '0px') return false;
        const bounds = ancestor.getBoundingClientRect();
        return box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
      });
    });
  }

  function areOverlapping(first: Box, second: Box) {
    return AXES.every(
      ({ start, end }) =>
        Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE,
    );
  }

  function isSqueezed(words: Box[][], ancestors: Element[]) {
    const hasBrokenWord = words.some((boxes) => boxes.some((box) => box.top > boxes[0].bottom));
    const block = ancestors.find((ancestor) => ancestor.clientWidth > 0)!;
    return hasBrokenWord && block.clientWidth < MIN_WORD_BREAK_WIDTH;
  }

  const problems = new Set<string>();
  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) problems.add('The page scrolls sideways');
  const texts = listTexts();
  for (const [index, { label, ancestors, scroller, words, boxes }] of texts.entries()) {
    if (boxes.some((box) => isOutsideContainer(box, ancestors))) problems.add(`${label} is clipped`);
    if (isSqueezed(words, ancestors)) problems.add(`${label} is squeezed`);
    for (const other of texts.slice(index + 1).filter((text) => text.scroller === scroller)) {
      if (boxes.some((box) => other.boxes.some((otherBox) => areOverlapping(box, otherBox))))
        problems.add(`${label} overlaps ${other.label}`);
    }
  }
  return [...problems];
}
