import { drawStroke, positionShape, repeatShape } from './svg';

const GEAR_COLOR = '#111827';

/** Belly to earth, from above, with the head toward negative y. */
function drawFreefaller(suitColor: string, trimColor: string): string {
  return `${drawStroke('M-13,52L-38,112L-46,150M13,52L38,112L46,150', suitColor, 27)}
    ${drawStroke('M-27,62L-49,112M27,62L49,112', trimColor, 7)}
    ${drawStroke('M-46,154l-5,18M46,154l5,18', GEAR_COLOR, 19)}
    ${drawStroke('M-18,-22L-66,-34L-76,-76M18,-22L66,-34L76,-76', suitColor, 20)}
    ${drawStroke('M-32,-17L-68,-26M32,-17L68,-26', trimColor, 6)}
    ${drawStroke('M-77,-82v-6M77,-82v-6', '#f8fafc', 15)}
    ${drawStroke('M0,-10V42', suitColor, 54)}
    <rect x="-22" y="-26" width="44" height="74" rx="13" fill="${GEAR_COLOR}"/>
    <path d="M-9,-22H9L6,34H-6Z" fill="${trimColor}"/>
    <ellipse cy="-52" rx="18" ry="21" fill="${trimColor}"/><ellipse cx="-5" cy="-57" rx="6" ry="9" fill="#fff" fill-opacity="0.45"/>`;
}

/** Jumpers in a ring, holding hands. */
export function drawStarFormation(jumperCount: number, suitColor: string, trimColor: string): string {
  const radius = 86 + 80 / Math.tan(Math.PI / jumperCount);
  const jumper = positionShape(drawFreefaller(suitColor, trimColor), [0, radius]);
  return repeatShape(jumperCount, (index) => positionShape(jumper, [0, 0], 1, (360 * index) / jumperCount));
}

/** A high-wing transport aircraft, from the side. */
export function drawAircraft(color: string): string {
  return `<path fill="${color}" d="M-200,8Q-196,-8 -164,-14L-142,-32Q-120,-38 -90,-38H96L160,-112H190L184,-36L206,-30
      L200,-20L70,26H-160Q-196,24 -200,8Z"/>
    ${drawStroke('M-88,-44H-10', color, 20)}${drawStroke('M-50,-50H34M150,-36H224', color, 8)}
    <ellipse cx="-104" cy="-44" rx="4" ry="44" fill="${color}" fill-opacity="0.4"/>
    ${repeatShape(6, (index) => `<circle cx="${index * 26 - 96}" cy="-12" r="4.5" fill="#fff" fill-opacity="0.45"/>`)}
    <path d="M-158,-15L-141,-28H-122V-15Z" fill="#fff" fill-opacity="0.45"/>`;
}

export function drawWindsock(): string {
  const stripes = repeatShape(5, (index) => {
    const traceEdge = (edgeIndex: number, side: number): string =>
      `${60 + edgeIndex * 84},${edgeIndex ** 2 * 3.4 + side * (62 - edgeIndex * 7.5)}`;
    return `<path d="M${traceEdge(index, -1)}L${traceEdge(index + 1, -1)}A14,60 0 0 1 ${traceEdge(index + 1, 1)}
      L${traceEdge(index, 1)}A14,60 0 0 0 ${traceEdge(index, -1)}" fill="${index % 2 ? '#fff4e6' : '#ff5a1f'}"/>`;
  });
  return `${drawStroke('M0,-20V800', GEAR_COLOR, 12)}${drawStroke('M60,-62L0,0L60,62', GEAR_COLOR, 2)}${stripes}
    <ellipse cx="60" rx="14" ry="62" fill="#8f2a08" stroke="${GEAR_COLOR}" stroke-width="3"/>`;
}
