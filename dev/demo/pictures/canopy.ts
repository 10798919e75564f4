import { drawStroke, repeatShape, type Point } from './svg';

const CELL_COUNT = 9;
const ARC_RADIUS = 250;
const ARC_RADIANS = 1.75;
const THICKNESS = 27;
const HALF_CHORD = 88;
const VIEW_PITCH_RADIANS = 0.55;
const SHADOW_COLOR = '#0b1020';

/** Seen from the front, with the shoulders at the origin and the hands on the toggles. */
function drawSuspendedJumper(suitColor: string, helmetColor = suitColor): string {
  return `${drawStroke('M-5,34L-11,54L-7,76M5,34L12,52L8,74', suitColor, 10)}
    ${drawStroke('M-7,77l-3,4M8,75l4,4', SHADOW_COLOR, 9)}
    ${drawStroke('M-8,6L-23,-2L-20,-22M8,6L23,-2L20,-22', suitColor, 7)}
    ${drawStroke('M0,11V30', suitColor, 22)}
    ${drawStroke('M-6,2V36M6,2V36M-6,15H6', SHADOW_COLOR, 2.5, 0.7)}
    <circle cy="-8" r="8" fill="${helmetColor}"/>${drawStroke('M-3,-7H3', SHADOW_COLOR, 4)}`;
}

/** A ram-air canopy seen from below, turned by `yawRadians`. `colors` repeat outward from the center cell. */
export function drawCanopy(colors: string[], yawRadians: number): string {
  /** `depth` runs from -1 at the leading edge to 1 at the trailing edge. */
  function projectPoint(ribIndex: number, depth: number, elevation = 0): Point {
    const angle = (ribIndex / CELL_COUNT - 0.5) * ARC_RADIANS;
    const x = (ARC_RADIUS + elevation) * Math.sin(angle);
    const y = -150 - (ARC_RADIUS + elevation) * Math.cos(angle);
    const z = depth * HALF_CHORD;
    const distance = z * Math.cos(yawRadians) - x * Math.sin(yawRadians);
    return [
      x * Math.cos(yawRadians) + z * Math.sin(yawRadians),
      y * Math.cos(VIEW_PITCH_RADIANS) + distance * Math.sin(VIEW_PITCH_RADIANS),
    ];
  }

  const cells = repeatShape(CELL_COUNT, (index) => {
    const color = colors[Math.abs(index - (CELL_COUNT - 1) / 2) % colors.length];
    const lowerSkin = `M${projectPoint(index, -1)}L${projectPoint(index + 1, -1)}
      Q${projectPoint(index + 1, 0, 10)} ${projectPoint(index + 1, 1)}
      Q${projectPoint(index + 0.5, 1, -7)} ${projectPoint(index, 1)}Q${projectPoint(index, 0, 10)} ${projectPoint(index, -1)}`;
    const traceNose = (inset: number): string => `M${projectPoint(index + inset, -1, inset * 20)}
      L${projectPoint(index + inset, -1, THICKNESS * (1 - inset * 3))}
      Q${projectPoint(index + 0.5, -1, THICKNESS * (1.55 - inset * 3))} ${projectPoint(index + 1 - inset, -1, THICKNESS * (1 - inset * 3))}
      L${projectPoint(index + 1 - inset, -1, inset * 20)}Q${projectPoint(index + 0.5, -1, inset * 40 - 9)} ${projectPoint(index + inset, -1, inset * 20)}`;
    return `<path d="${lowerSkin}" fill="${color}" stroke="${color}"/><path d="${lowerSkin}" fill="url(#cell)"/>
      <path d="${traceNose(0)}" fill="${color}"/><path d="${traceNose(0.08)}" fill="${SHADOW_COLOR}" fill-opacity="0.55"/>
      ${drawStroke(`M${projectPoint(index + 0.5, -1, -3)}L${projectPoint(index + 0.5, -1, THICKNESS + 3)}`, color ?? SHADOW_COLOR, 2)}`;
  });
  const lines = repeatShape(CELL_COUNT + 1, (ribIndex) => {
    const riser = ribIndex < CELL_COUNT / 2 ? '-16,-44' : '16,-44';
    const path = [-0.95, 0, 0.95].map((depth) => `M${projectPoint(ribIndex, depth)}L${riser}`).join('');
    return drawStroke(path, '#f1f5f9', 0.6, 0.55);
  });
  const shading = `<linearGradient id="cell"><stop stop-color="${SHADOW_COLOR}" stop-opacity="0.3"/>
    <stop offset="0.45" stop-color="#fff" stop-opacity="0.1"/>
    <stop offset="1" stop-color="${SHADOW_COLOR}" stop-opacity="0.3"/></linearGradient>`;
  const risers = drawStroke('M-7,2L-16,-44M7,2L16,-44', SHADOW_COLOR, 2.5);
  const slider = `<path d="M-19,-48Q0,-58 19,-48L25,-62Q0,-74 -25,-62Z" fill="${colors[0]}"/>`;
  return shading + cells + lines + risers + slider + drawSuspendedJumper('#18233d', colors[0]);
}

export function drawRoundCanopy(color: string): string {
  const lines = repeatShape(9, (index) => drawStroke(`M${index * 40 - 160},-250L0,-10`, color, 1, 0.7));
  const skirt = repeatShape(8, () => 'q-20,-16 -40,0');
  const seams = repeatShape(7, (index) =>
    drawStroke(`M0,-405Q${index * 46 - 138},-380 ${index * 40 - 120},-252`, '#fff', 2, 0.14),
  );
  return `${lines}<path d="M-160,-250C-190,-460 190,-460 160,-250${skirt}Z" fill="${color}"/>
    ${seams}${drawSuspendedJumper(color)}`;
}

export function drawCanopyFromAbove(colors: string[]): string {
  const cells = repeatShape(CELL_COUNT, (index) => {
    const offset = index - (CELL_COUNT - 1) / 2;
    const taper = offset ** 2 * 1.3;
    return `<rect x="${offset * 54 - 28}" y="${taper - 110}" width="56" height="${220 - taper * 1.5}" rx="18"
      fill="${colors[Math.abs(offset) % colors.length]}" stroke="${SHADOW_COLOR}" stroke-opacity="0.25" stroke-width="2"/>
      ${drawStroke(`M${offset * 54 - 6},${taper - 88}V70`, '#fff', 16, 0.16)}`;
  });
  return `<rect x="-120" y="30" width="440" height="190" rx="60" fill="${SHADOW_COLOR}" fill-opacity="0.28"/>${cells}`;
}
