import sharp from 'sharp';
import type { DemoCompetitionKey } from '../meet';
import { drawCanopy, drawCanopyFromAbove, drawRoundCanopy } from './canopy';
import { drawAircraft, drawStarFormation, drawWindsock } from './figures';
import { drawFields, drawLandingTarget, drawMountains, drawSky, SKIES, type Sky } from './landscape';
import { getNoise, PICTURE_HEIGHT, PICTURE_WIDTH, positionShape, repeatShape } from './svg';

export interface Scene {
  caption: string;
  /** Rendered at a low resolution, which is fast and looks out of focus. */
  background: string;
  foreground: string;
  /** The competitions that show the picture besides Parachuting. */
  otherCompetitionKeys?: DemoCompetitionKey[];
}

const BACKGROUND_SCALE = 0.3;

const ORANGE = ['#ff6a2b', '#ff6a2b', '#f8fafc', '#16213e', '#16213e'];
const SPAIN = ['#ffc400', '#ffc400', '#ffc400', '#d81e2c', '#d81e2c'];
const CZECHIA = ['#1d4fb8', '#f8fafc', '#f8fafc', '#e02434', '#e02434'];
const ITALY = ['#f8fafc', '#f8fafc', '#13a05a', '#13a05a', '#e02434'];
const QATAR = ['#f8fafc', '#9b1b43', '#9b1b43'];
const RAINBOW = ['#ef3b4a', '#ff8a1f', '#ffd60a', '#22c58b', '#2196f3'];

function buildSkyScene(caption: string, sky: Sky, subject: string): Scene {
  const seed = caption.length;
  return { caption, background: drawSky(sky, seed), foreground: drawMountains(sky, seed) + subject };
}

function drawCloseUp(colors: string[], bankDegrees: number): string {
  return positionShape(drawCanopy(colors, bankDegrees / 50), [750 - bankDegrees * 7, 730], 1.5, bankDegrees);
}

/** A team on approach, with the highest and farthest jumper drawn first. */
function drawTeamStack(colors: string[]): string {
  const positions = [
    [1180, 190, 0.22],
    [400, 250, 0.3],
    [1060, 470, 0.5],
    [650, 760, 1.05],
  ] as const;
  return positions
    .map(([x, y, scale], index) =>
      positionShape(drawCanopy(colors, index * 0.25 - 0.4), [x, y], scale, index % 2 ? -8 : 9),
    )
    .join('');
}

function drawMassDrop({ landColor }: Sky): string {
  const canopies = repeatShape(8, (index) =>
    positionShape(
      drawRoundCanopy(landColor),
      [560 + index * 62 + index ** 2 * 5, 250 + index * 52 + (index % 2) * index * 18],
      0.12 + index * 0.05,
      getNoise(index) * 20 - 10,
    ),
  );
  return positionShape(drawAircraft(landColor), [400, 170], 0.6, 4) + canopies;
}

function buildFormationScene(
  caption: string,
  jumperCount: number,
  suitColor: string,
  trimColor: string,
): Scene {
  const formation = drawStarFormation(jumperCount, suitColor, trimColor);
  return {
    caption,
    background: drawFields(caption.length),
    foreground: positionShape(formation, [750, 500], 1.5 - jumperCount * 0.07, caption.length),
  };
}

function buildTargetScene(caption: string, colors: string[], degrees: number): Scene {
  const canopy = positionShape(drawCanopyFromAbove(colors), [560, 720], 1.1, degrees);
  return { caption, background: '', foreground: drawLandingTarget() + canopy };
}

export const PUBLISHED_SCENES: Scene[] = [
  buildSkyScene('Mass drop at the opening ceremony', SKIES.sunset, drawMassDrop(SKIES.sunset)),
  buildSkyScene('Spain bring the flag colours in', SKIES.noon, drawCloseUp(SPAIN, -14)),
  {
    ...buildFormationScene('An eight-way star on the training day', 8, '#f8fafc', '#e02434'),
    otherCompetitionKeys: ['adriatic'],
  },
  {
    ...buildSkyScene(
      'First light and a steady breeze',
      SKIES.dawn,
      positionShape(drawWindsock(), [470, 330], 1.2),
    ),
    otherCompetitionKeys: ['adriatic', 'alpine'],
  },
  buildSkyScene('Italy stack up for round 2', SKIES.morning, drawTeamStack(ITALY)),
  buildTargetScene('On finals, from the camera flyer', CZECHIA, 38),
  buildSkyScene(
    'The CASA climbs out with load 1',
    SKIES.dawn,
    positionShape(drawAircraft(SKIES.dawn.landColor), [750, 440], 1.9, 9),
  ),
  buildSkyScene('Qatar set up over the sierra', SKIES.morning, drawCloseUp(QATAR, 12)),
  {
    ...buildFormationScene('First point of round 4', 4, '#1d4fb8', '#ffd60a'),
    otherCompetitionKeys: ['adriatic'],
  },
  {
    ...buildSkyScene('Last load of day 2', SKIES.sunset, drawTeamStack(ORANGE)),
    otherCompetitionKeys: ['alpine'],
  },
  buildSkyScene('Czechia, the leaders after round 5', SKIES.noon, drawTeamStack(CZECHIA)),
  {
    ...buildSkyScene('The wind dummy turns in at sunrise', SKIES.dawn, drawCloseUp(RAINBOW, 20)),
    otherCompetitionKeys: ['adriatic', 'alpine'],
  },
];

export const PENDING_SCENES = [
  buildSkyScene('Hard turn over the north field', SKIES.noon, drawCloseUp(ORANGE, -26)),
  buildFormationScene('Spain in the star', 4, '#d81e2c', '#ffc400'),
  buildTargetScene('', SPAIN, 50),
];

function wrapSvg(content: string, scale: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH * scale}" height="${PICTURE_HEIGHT * scale}"
      viewBox="0 0 ${PICTURE_WIDTH} ${PICTURE_HEIGHT}">${content}</svg>`,
  );
}

export async function renderScene({ background, foreground }: Omit<Scene, 'caption'>): Promise<Buffer> {
  const backgroundImage = await sharp(wrapSvg(background, BACKGROUND_SCALE))
    .png({ compressionLevel: 0 })
    .toBuffer();
  // The overhang hides the translucent edge that scaling leaves.
  const backgroundElement = `<image x="-6" y="-4" width="${PICTURE_WIDTH + 12}" height="${PICTURE_HEIGHT + 8}"
    href="data:image/png;base64,${backgroundImage.toString('base64')}"/>`;
  return sharp(wrapSvg(backgroundElement + foreground, 1))
    .jpeg({ quality: 92 })
    .toBuffer();
}
