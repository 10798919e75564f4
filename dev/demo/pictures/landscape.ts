import {
  drawStroke,
  fillPicture,
  getNoise,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  positionShape,
  repeatShape,
  type Point,
} from './svg';

export interface Sky {
  /** From the zenith to the horizon. */
  gradient: string[];
  sun: Point;
  sunColor: string;
  cloudColor: string;
  landColor: string;
}

export const SKIES = {
  noon: {
    gradient: ['#0a3d91', '#1f74d0', '#6db7f0', '#d5edfb'],
    sun: [180, 60],
    sunColor: '#ffffff',
    cloudColor: '#ffffff',
    landColor: '#1d4560',
  },
  dawn: {
    gradient: ['#27366f', '#7a74b4', '#f0a9a7', '#ffe3b3'],
    sun: [380, 790],
    sunColor: '#fff0c9',
    cloudColor: '#ffd9cf',
    landColor: '#221f45',
  },
  sunset: {
    gradient: ['#1b1744', '#8a2f63', '#f2652d', '#ffc857'],
    sun: [1010, 730],
    sunColor: '#ffe39a',
    cloudColor: '#ff9d6b',
    landColor: '#1a0d22',
  },
  morning: {
    gradient: ['#0d6a9e', '#3fa9cf', '#a8dde6', '#fdf1d6'],
    sun: [1280, 420],
    sunColor: '#fff8e0',
    cloudColor: '#fffaf0',
    landColor: '#173f48',
  },
} satisfies Record<string, Sky>;

const FIELD_COLORS = ['#6f8f45', '#c2ab6c', '#4e7440', '#a98a58', '#8aa255', '#d3c08a', '#5d7f4d'];

function drawClouds(color: string, seed: number, frequency = '0.0016 0.0055'): string {
  return `<filter id="clouds" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  3.2 0 0 0 -1.65" result="density"/>
      <feFlood flood-color="${color}"/><feComposite in2="density" operator="in"/>
    </filter>${fillPicture('filter="url(#clouds)"')}`;
}

export function drawSky({ gradient, sun: [sunX, sunY], sunColor, cloudColor }: Sky, seed: number): string {
  const stops = gradient.map((color, index) => `<stop offset="${index * 0.28}" stop-color="${color}"/>`);
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <radialGradient id="sun">
      <stop offset="0.06" stop-color="#fff"/><stop offset="0.1" stop-color="${sunColor}" stop-opacity="0.75"/>
      <stop offset="0.35" stop-color="${sunColor}" stop-opacity="0.25"/>
      <stop offset="1" stop-color="${sunColor}" stop-opacity="0"/>
    </radialGradient>
    ${fillPicture('fill="url(#sky)"')}${drawClouds(cloudColor, seed)}
    <circle cx="${sunX}" cy="${sunY}" r="620" fill="url(#sun)"/>`;
}

/** Translucent ridges, which darken toward the viewer where they overlap. */
export function drawMountains({ landColor }: Sky, seed: number): string {
  return repeatShape(4, (ridgeIndex) => {
    const outline = repeatShape(PICTURE_WIDTH / 10 + 1, (pointIndex) => {
      const elevation = [1, 2.3, 5.1, 11.7, 23]
        .map(
          (octave) =>
            Math.sin(pointIndex * 0.045 * octave + 9 * getNoise(seed + ridgeIndex * octave)) / octave,
        )
        .reduce((sum, wave) => sum + wave);
      return `L${pointIndex * 10},${810 + ridgeIndex * 48 - elevation * (38 - ridgeIndex * 8)}`;
    });
    return `<path d="M0,${PICTURE_HEIGHT}${outline}V${PICTURE_HEIGHT}Z" fill="${landColor}"
      fill-opacity="${0.3 + ridgeIndex * 0.17}"/>`;
  });
}

/** Farmland and the airfield, from above. */
export function drawFields(seed: number): string {
  const fields = repeatShape(600, (index) => {
    const rowIndex = Math.floor(index / 24);
    const x = (index % 24) * 90 + getNoise(seed + index) * 70;
    const color = FIELD_COLORS[Math.floor(getNoise(seed * 3 + index * 7) * FIELD_COLORS.length)];
    return `<rect x="${x - 1080}" y="${rowIndex * 76 + getNoise(index) * 24 - 950}" width="170" height="110"
      fill="${color}" stroke="#3d5a35" stroke-width="2"/>`;
  });
  const river = drawStroke('M-1000,-420C-600,-100 -420,-520 -60,-330S520,-520 1000,-260', '#3e7f9c', 22);
  const runway = `<rect x="120" y="300" width="560" height="34" fill="#4a5058"/>
    <path d="M140,317h520" stroke="#fff" stroke-width="3" stroke-dasharray="24 18"/>`;
  const haze = fillPicture('fill="#8fc1ea" fill-opacity="0.3"');
  return (
    positionShape(fields + river + runway, [750, 500], 1, seed * 17) +
    haze +
    drawClouds('#fff', seed, '0.003')
  );
}

export function drawLandingTarget(): string {
  const mownStripes = repeatShape(14, (index) =>
    drawStroke(`M${index * 170 - 500},1100l600,-1200`, '#5c9a43', 76),
  );
  const rings: [radius: number, color: string][] = [
    [400, '#f6f1e2'],
    [388, '#dcc79a'],
    [190, '#123f8c'],
    [176, '#1f62c9'],
    [48, '#ffffff'],
    [40, '#111827'],
    [7, '#ffd60a'],
  ];
  const circles = rings.map(([radius, color]) => `<circle cx="800" cy="440" r="${radius}" fill="${color}"/>`);
  return fillPicture('fill="#4f8c3a"') + mownStripes + circles.join('');
}
