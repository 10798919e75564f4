import { findRole, isEventOrganiser, type Viewer } from '@loadcall/shared/access/viewer';
import { SECTIONS } from '@loadcall/shared/constants/competition';
import { ANONYMISED_NAME } from '@loadcall/shared/constants/roster';
import type { Athlete } from '@loadcall/shared/models/roster';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { foldText } from '@loadcall/shared/text/normalize';
import type { Transaction } from '../../database/database';
import { buildProgrammeTag } from '../schedule/activities';
import { assertAthleteControl } from './athleteControl';
import { announceRosterChange, type RosterScope } from './rosterChanges';
import { getAthlete, getAthleteRecord } from './rosterQueries';

/** The columns in which a name can be typed. `owner` is the id of the row's competition or event. */
const FREE_TEXT_COLUMNS = [
  { table: 'teams', columns: ['name'], owner: 'competition_id' },
  { table: 'loads', columns: ['cancel_reason'], owner: 'competition_id' },
  { table: 'slots', columns: ['guest_name'], owner: 'SELECT competition_id FROM loads WHERE id = load_id' },
  {
    table: 'corrections',
    columns: ['reason'],
    owner: 'SELECT competition_id FROM disciplines WHERE id = discipline_id',
  },
  { table: 'activities', columns: ['title', 'location'], owner: 'coalesce(competition_id, event_id)' },
  { table: 'notices', columns: ['title', 'body'], owner: 'coalesce(competition_id, event_id)' },
  {
    table: 'messages',
    columns: ['text'],
    owner: 'SELECT competition_id FROM channels WHERE id = channel_id',
  },
  { table: 'documents', columns: ['title'], owner: 'competition_id' },
  { table: 'photos', columns: ['caption'], owner: 'competition_id' },
];

/** Lists both cases, because PostgreSQL folds only ASCII letters in the C locale. */
function buildCharacterPattern(character: string): string {
  if (character === ' ') return ',?\\s+';
  if (/[^\p{L}\p{N}\p{M}]/u.test(character)) return `\\${character}`;
  return `(?:${character}|${character.toLowerCase()}|${character.toUpperCase()})`;
}

/**
 * Matches the whole name in any case, with or without accents, and with the surname first.
 * The syntax is valid in both PostgreSQL and JavaScript.
 */
function buildNamePattern(name: string): string {
  const words = name.split(/\s+/);
  const orders = [words, [...words.slice(-1), ...words.slice(0, -1)]].map((order) => order.join(' '));
  const spellings = [...new Set([...orders, ...orders.map(foldText)])];
  const alternatives = spellings.map((spelling) => Array.from(spelling, buildCharacterPattern).join(''));
  // Only Latin, Greek and Cyrillic letters extend a word: other scripts attach text to a name directly.
  const letter = '[A-Za-zÀ-ɏΆ-ӿ]';
  return `(?<!${letter})(?:${alternatives.join('|')})(?!${letter})`;
}

async function replaceNameInTexts(transaction: Transaction, ownerIds: string[], name: string): Promise<void> {
  const updates = FREE_TEXT_COLUMNS.map(
    ({ table, columns, owner }) =>
      `updated_${table} AS (
         UPDATE ${table} SET ${columns.map((column) => `${column} = regexp_replace(${column}, $2, $3, 'g')`).join()}
         WHERE (${owner}) = ANY($1) AND (${columns.map((column) => `${column} ~ $2`).join(' OR ')})
       )`,
  );
  await transaction.query(`WITH ${updates.join()} SELECT`, [
    ownerIds,
    buildNamePattern(name),
    ANONYMISED_NAME,
  ]);
}

/** An official snapshot holds copies of the decisions of its discipline and of that discipline's sources. */
async function replaceNameInJuryDecisions(
  transaction: Transaction,
  sportIds: string[],
  name: string,
): Promise<void> {
  const pattern = new RegExp(buildNamePattern(name), 'g');
  const disciplines = await transaction.query(
    'SELECT id, jury_decisions, official_snapshot FROM disciplines WHERE competition_id = ANY($1)',
    [sportIds],
  );
  const updatedJson = JSON.stringify(disciplines, (key, value: unknown) =>
    key === 'reason' && typeof value === 'string' ? value.replace(pattern, ANONYMISED_NAME) : value,
  );
  await transaction.query(
    `UPDATE disciplines SET jury_decisions = input.jury_decisions, official_snapshot = input.official_snapshot
     FROM jsonb_to_recordset($1) AS input (id uuid, jury_decisions jsonb, official_snapshot jsonb)
     WHERE disciplines.id = input.id`,
    [updatedJson],
  );
}

/**
 * Replaces the name in the athlete's record and in the texts that the caller may edit. Bib, delegation and
 * classes stay, because standings and the medal table depend on them.
 */
export async function anonymiseAthlete(
  transaction: Transaction,
  competition: RosterScope,
  viewer: Viewer,
  athleteId: string,
): Promise<Athlete> {
  const athlete = await getAthleteRecord(transaction, competition, athleteId);
  assertAthleteControl(viewer, athlete);
  const { sportIds } = await transaction.queryOne<{ sportIds: string[] }>(
    'SELECT array_agg(id) AS "sportIds" FROM competitions WHERE id = $1 OR event_id = $2',
    [competition.id, competition.eventId],
  );
  const organisedSportIds = sportIds.filter((sportId) => findRole(viewer, sportId) === 'organiser');
  const organisedEventIds =
    competition.eventId && isEventOrganiser(viewer, sportIds) ? [competition.eventId] : [];

  await transaction.query('UPDATE athletes SET name = $2, anonymised = true WHERE id = $1', [
    athleteId,
    ANONYMISED_NAME,
  ]);
  await replaceNameInTexts(transaction, [...organisedSportIds, ...organisedEventIds], athlete.name);
  await replaceNameInJuryDecisions(transaction, organisedSportIds, athlete.name);
  announceRosterChange(transaction, competition, organisedSportIds);
  for (const sportId of organisedSportIds) {
    for (const section of SECTIONS) transaction.announceChange(buildTopic(section, sportId));
  }
  if (competition.eventId) transaction.invalidateTag(buildProgrammeTag(competition.eventId));
  return getAthlete(transaction, competition.id, athleteId);
}
