export const PICTURE_WIDTH = 1500;
export const PICTURE_HEIGHT = 1000;

export type Point = [x: number, y: number];

/** A repeatable pseudo-random number from 0 to 1. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1) * 43_758.5453;
  return value - Math.floor(value);
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function positionShape(shape: string, [x, y]: Point, scale = 1, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

export function drawStroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillPicture(attributes: string): string {
  return `<rect width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}" ${attributes}/>`;
}
