import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import writeExcelFile from 'write-excel-file/node';
import type { ServerContext } from '../../server/src/context';
import { createDocument } from '../../server/src/managers/media/documents';
import { addWindReading } from '../../server/src/managers/weather/weather';
import type { ApiClient } from '../apiClient';
import { buildUploadForm } from '../uploadForm';
import { buildPdf, type PdfContent } from './documents/pdf';
import { BULLETIN, JURY_DECISION, SAFETY_BRIEFING, SHUTTLE_TIMETABLE } from './documents/texts';
import type { DemoMeet } from './meet';
import { PENDING_SCENES, PUBLISHED_SCENES, renderScene, type Scene } from './pictures/scenes';
import { drawSiteMap } from './pictures/siteMap';

const WIND_READINGS = [
  { windMs: 3.8, gustMs: 5.4, windFromDeg: 70 },
  { windMs: 3.4, gustMs: 4.9, windFromDeg: 65 },
  { windMs: 2.9, gustMs: null, windFromDeg: 55 },
];

function backdateContext(context: ServerContext, timeMs: number): ServerContext {
  return { ...context, clock: { now: () => new Date(timeMs) } };
}

async function seedDocuments({ context, competitions }: DemoMeet): Promise<void> {
  /** `dayOffset` counts from the competition's start, or from today if that is earlier. */
  async function addDocument(
    competition: Competition,
    title: string,
    bytes: Buffer,
    dayOffset: number,
  ): Promise<void> {
    const publishedAtMs = Math.min(Date.parse(competition.startsAt), Date.now()) + dayOffset * DAY_MS;
    const input = { title, reserved: title === JURY_DECISION.title };
    await createDocument(backdateContext(context, publishedAtMs), competition.id, input, bytes);
  }
  async function addPdf(competition: Competition, content: PdfContent, dayOffset: number): Promise<void> {
    const bytes = await buildPdf(competition.eventName ?? competition.name, content);
    await addDocument(competition, content.title, bytes, dayOffset);
  }

  const siteMap = await renderScene({ background: '', foreground: drawSiteMap() });
  const timetable = await writeExcelFile(SHUTTLE_TIMETABLE).toBuffer();
  for (const competition of Object.values(competitions)) await addPdf(competition, BULLETIN, -14);
  for (const competition of [competitions.parachuting, competitions.adriatic]) {
    await addDocument(competition, 'Shuttle timetable', timetable, -3);
    await addDocument(competition, 'Airfield and landing areas', siteMap, -2);
    await addPdf(competition, SAFETY_BRIEFING, 0);
    await addPdf(competition, JURY_DECISION, 1);
  }
}

async function seedPhotos({ context, organiser, volunteer, competitions }: DemoMeet): Promise<void> {
  async function uploadScene(uploader: ApiClient, scene: Scene, ageMs: number): Promise<void> {
    const form = buildUploadForm('photo', await renderScene(scene), { caption: scene.caption });
    for (const key of ['parachuting' as const, ...(scene.otherCompetitionKeys ?? [])]) {
      const { id } = await uploader.post<{ id: string }>(
        `/competitions/${competitions[key].id}/photos`,
        form,
      );
      const createdAt = new Date(Math.min(Date.now(), Date.parse(competitions[key].endsAt)) - ageMs);
      await context.database.query('UPDATE photos SET created_at = $2 WHERE id = $1', [id, createdAt]);
    }
  }
  await Promise.all([
    ...PUBLISHED_SCENES.map((scene, index) =>
      uploadScene(organiser, scene, (PUBLISHED_SCENES.length - index) * 1.9 * HOUR_MS),
    ),
    ...PENDING_SCENES.map((scene, index) => uploadScene(volunteer, scene, (40 - index * 12) * MINUTE_MS)),
  ]);
}

async function seedWeather({ context, organiser, competitions }: DemoMeet): Promise<void> {
  const { parachuting, adriatic } = competitions;
  await organiser.put(`/competitions/${parachuting.id}/weather/limit`, { windLimitMs: 8 });
  await organiser.put(`/competitions/${adriatic.id}/weather/limit`, { windLimitMs: 11 });
  for (const [index, wind] of WIND_READINGS.entries()) {
    await addWindReading(backdateContext(context, Date.now() - index * 15 * MINUTE_MS), parachuting.id, wind);
  }
}

export async function seedMedia(meet: DemoMeet): Promise<void> {
  await Promise.all([seedDocuments(meet), seedPhotos(meet), seedWeather(meet)]);
}
