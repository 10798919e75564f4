import { drawStroke, fillPicture, positionShape } from './svg';

const INK_COLOR = '#0f172a';

function drawLabel(text: string, x: number, y: number, size = 30, color = INK_COLOR): string {
  return `<text x="${x}" y="${y}" font-family="sans-serif" font-weight="bold" font-size="${size}"
    text-anchor="middle" fill="${color}">${text}</text>`;
}

function drawArea(name: string, x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="14" fill="${color}"
    stroke="${INK_COLOR}" stroke-width="2"/>${drawLabel(name, x + width / 2, y + 46)}`;
}

export function drawSiteMap(): string {
  const target = `<circle r="70" fill="#e8d9b0"/><circle r="34" fill="#1f62c9"/><circle r="7" fill="#ffd60a"/>`;
  const northArrow = `<path d="M0,-40L20,24L0,10L-20,24Z" fill="${INK_COLOR}"/>${drawLabel('N', 0, 62)}`;
  return [
    fillPicture('fill="#eef3e6"'),
    drawLabel('Airfield and landing areas', 750, 80, 48),
    drawArea('North field (accuracy)', 140, 130, 560, 270, '#b7dba0'),
    positionShape(target, [420, 295]),
    drawArea('Alternate landing area', 760, 130, 500, 270, '#d4e8c2'),
    positionShape(northArrow, [1380, 190]),
    '<rect x="80" y="460" width="1340" height="90" fill="#475569"/>',
    '<path d="M200,505H1300" stroke="#fff" stroke-width="5" stroke-dasharray="46 32"/>',
    drawLabel('07', 135, 518, 38, '#fff'),
    drawLabel('25', 1365, 518, 38, '#fff'),
    drawStroke('M300,565V630H1200V565', '#94a3b8', 32),
    drawArea('Boarding point A', 160, 670, 330, 72, '#ffd2bd'),
    drawArea('Boarding point B', 1010, 670, 330, 72, '#ffd2bd'),
    drawArea('Manifest', 620, 670, 260, 72, '#ff9d6b'),
    drawArea('Hangar 1: packing', 160, 790, 400, 140, '#dbe4f0'),
    drawArea('First aid', 620, 790, 260, 140, '#ffd9e0'),
    drawArea('Hangar 2: briefings', 940, 790, 400, 140, '#dbe4f0'),
  ].join('');
}
