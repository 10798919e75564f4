import type { ActivityType } from '@loadcall/shared/constants/activity';
import type { DemoCompetitionKey } from './meet';

export interface ProgrammeOptions {
  provisional?: boolean;
  cancelled?: boolean;
  /** The start at which the activity is first published, before it is moved. */
  originalStart?: string;
}

/** Day numbers count from 1, and times are `HH:MM-HH:MM` at the venue. */
export type ProgrammeRow = [
  dayNumbers: number[],
  times: string,
  type: ActivityType,
  title: string,
  location: string,
  options?: ProgrammeOptions,
];

export const EVENT_PROGRAMME: ProgrammeRow[] = [
  [[1], '09:00-16:00', 'other', 'Arrival and accreditation', 'Main gate'],
  [[1], '19:00-20:30', 'ceremony', 'Opening ceremony', 'Parade ground'],
  [[2, 4, 5], '20:00-21:30', 'meal', 'Dinner', 'Dining hall'],
  [[3], '19:30-21:00', 'meal', 'Delegations dinner', 'Officers’ mess'],
  [[1, 2, 3, 4, 5], '22:30-23:00', 'transport', 'Last bus to the hotels', 'Main gate'],
  [[6], '18:00-19:30', 'ceremony', 'Closing ceremony', 'Parade ground'],
  [[6], '21:00-01:00', 'meal', 'Farewell banquet', 'Hangar 1'],
];

export const PROGRAMMES: Record<DemoCompetitionKey, ProgrammeRow[]> = {
  parachuting: [
    [[1], '10:00-15:00', 'training', 'Training jumps', 'Drop zone'],
    [[1], '16:30-17:30', 'briefing', 'Captains’ meeting and draw', 'Hangar 1'],
    [[2, 3, 4, 5], '07:30-07:50', 'briefing', 'Weather briefing', 'Hangar 1'],
    [[2], '08:00-13:00', 'jump', 'Accuracy, rounds 1 to 4', 'Accuracy pad'],
    [[2], '14:30-18:30', 'jump', 'Style, rounds 1 to 4', 'Drop zone'],
    [[3], '08:45-13:00', 'jump', 'Accuracy, rounds 5 and 6', 'North field', { originalStart: '08:00' }],
    [[2, 3, 4, 5], '13:00-14:00', 'meal', 'Lunch', 'Field kitchen'],
    [[3], '14:30-17:30', 'jump', '4-way formation', 'Drop zone'],
    [[3], '18:00-18:45', 'jump', 'Display jump', 'City stadium', { cancelled: true }],
    [[4], '09:00-12:30', 'jump', 'Accuracy, rounds 7 and 8', 'North field', { originalStart: '08:00' }],
    [[4], '15:00-18:00', 'jump', '4-way formation, final rounds', 'Drop zone', { provisional: true }],
    [[5], '09:00-12:30', 'jump', 'Jump-offs and reserve day', 'Drop zone', { provisional: true }],
    [[5], '18:00-19:00', 'ceremony', 'Parachuting medals', 'Parade ground'],
  ],
  orienteering: [
    [[1], '11:00-14:00', 'training', 'Model event', 'El Valle forest'],
    [[2, 4], '08:00-08:45', 'transport', 'Bus to the start', 'Main gate'],
    [[2], '10:00-13:30', 'competition', 'Middle distance', 'Sierra Espuña'],
    [[2], '17:00-17:30', 'ceremony', 'Middle distance medals', 'Finish arena'],
    [[3], '15:00-15:30', 'briefing', 'Sprint briefing', 'Hangar 2', { provisional: true }],
    [[3], '17:30-19:00', 'competition', 'Sprint', 'Old town'],
    [[4], '11:00-13:00', 'training', 'Relay training', 'El Valle forest'],
    [[4], '18:30-19:00', 'ceremony', 'Sprint medals', 'Cathedral square'],
    [[5], '14:00-17:00', 'competition', 'Friendship relay', 'Sierra Espuña', { provisional: true }],
  ],
  shooting: [
    [[1], '10:00-13:00', 'other', 'Equipment control', 'Range office'],
    [[1], '14:00-17:00', 'training', 'Official training', 'Ranges A and B'],
    [[2, 3, 4], '08:30-08:50', 'briefing', 'Range safety briefing', 'Range office'],
    [[2], '09:30-13:00', 'competition', 'Pistol, precision stage', 'Range B'],
    [[2], '15:00-17:30', 'competition', 'Pistol, rapid stage', 'Range B'],
    [[3], '09:30-12:30', 'competition', 'Rifle, first relay', 'Range A'],
    [[3], '16:00-18:30', 'competition', 'Rifle, second relay', 'Range A', { originalStart: '15:00' }],
    [[4], '10:00-12:00', 'competition', 'Rifle final', 'Range A'],
    [[4], '15:00-17:00', 'training', 'Open practice', 'Range B', { cancelled: true }],
    [[5], '17:00-17:45', 'ceremony', 'Shooting medals', 'Parade ground'],
  ],
  adriatic: [
    [[1], '07:30-08:15', 'briefing', 'Competitors’ briefing and draw', 'Club house'],
    [[1], '09:00-17:00', 'jump', 'Rounds 1 to 4', 'Drop zone'],
    [[2, 3], '08:00-08:20', 'briefing', 'Morning briefing', 'Club house'],
    [[2], '09:30-13:00', 'jump', 'Rounds 5 and 6', 'Drop zone', { originalStart: '09:00' }],
    [[2], '14:00-18:00', 'jump', 'Rounds 7 and 8', 'Drop zone'],
    [[2], '20:00-23:30', 'meal', 'Barbecue', 'Beach bar'],
    [[3], '09:00-13:00', 'jump', 'Semi-final and final', 'Drop zone'],
    [[3], '16:00-17:00', 'ceremony', 'Prize-giving', 'Club house', { provisional: true }],
  ],
  gulf: [
    [[1], '07:00-12:00', 'training', 'Practice jumps', 'Accuracy pad'],
    [[1], '18:00-19:00', 'ceremony', 'Opening ceremony', 'Grandstand'],
    [[2, 3, 4, 5], '05:30-06:15', 'transport', 'Bus from the hotel', 'Hotel lobby'],
    [[2, 3, 4], '07:00-12:00', 'jump', 'Accuracy rounds', 'Accuracy pad'],
    [[5], '07:00-10:00', 'jump', 'Final round', 'Accuracy pad', { provisional: true }],
    [[5], '18:00-19:30', 'ceremony', 'Medals and closing', 'Grandstand', { provisional: true }],
  ],
  alpine: [
    [[1], '08:00-08:30', 'briefing', 'Competitors’ briefing', 'Tower'],
    [[1], '09:00-16:00', 'jump', 'Rounds 1 and 2', 'Drop zone'],
    [[2], '11:00-17:00', 'jump', 'Rounds 3 and 4', 'Drop zone', { originalStart: '09:00' }],
    [[3], '09:00-12:00', 'jump', 'Final round', 'Drop zone'],
    [[3], '15:00-16:00', 'ceremony', 'Prize-giving', 'Tower'],
  ],
};
