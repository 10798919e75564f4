import type { PdfContent } from './pdf';

export const BULLETIN: PdfContent = {
  title: 'Official bulletin 2',
  pages: [
    [
      [
        'Welcome',
        'The organising committee welcomes all delegations. This bulletin replaces bulletin 1. Later changes are published as notices in the app, and a priority notice must be confirmed by each team captain.',
      ],
      [
        'Accreditation',
        'The office next to the main gate is open from 07:00 to 20:00. Each athlete receives a personal invitation code there, which opens the reserved sections and the pass.',
      ],
      [
        'Transport',
        'Buses leave the hotels at 06:45 and 07:15, and return 30 minutes after the last activity of the day. Private vehicles park outside the gate.',
      ],
      [
        'Meals',
        'Lunch is served from 12:30 to 14:30, and the competition continues meanwhile. Drinking water is available at every tent.',
      ],
    ],
    [
      [
        'Protests',
        'A protest is handed to the meet director in writing within two hours after the scores are posted. The jury meets on the same day.',
      ],
      [
        'Medical service',
        'A doctor and an ambulance are on site whenever the competition is running. Report every injury, however small, through the app or at the first aid post.',
      ],
      [
        'Ceremonies',
        'Delegations form up 20 minutes before each ceremony, in uniform or team clothing, with one flag bearer.',
      ],
    ],
  ],
};

export const SAFETY_BRIEFING: PdfContent = {
  title: 'Drop zone safety briefing',
  pages: [
    [
      [
        'Calls',
        'Loads are called 15 and 5 minutes before boarding. Be at the boarding point, geared up and checked, at the second call.',
      ],
      [
        'Landing pattern',
        'Fly a left-hand pattern and land in the direction of the arrow. The lower canopy has the right of way. Do not cross the runway below 300 m.',
      ],
      [
        'Wind',
        'The ground wind is measured at the mast beside the target. The meet director holds jumping when it exceeds the limit shown in the app.',
      ],
      [
        'Equipment',
        'An automatic activation device is mandatory and is checked before each load. Reserve packing cards are inspected at registration.',
      ],
      [
        'Landing off the field',
        'Stay where you are, gather your canopy and call manifest. The recovery vehicle will collect you.',
      ],
    ],
  ],
};

export const JURY_DECISION: PdfContent = {
  title: 'Jury decision 1',
  pages: [
    [
      [
        'Request',
        'A team captain asked for a rejump in round 3, on the ground that the wind exceeded the limit during the final approach.',
      ],
      ['Finding', 'The record of the wind mast shows a gust above the limit 9 seconds before the landing.'],
      ['Decision', 'The rejump is granted, and is to be made before the end of round 4.'],
    ],
  ],
};

export const SHUTTLE_TIMETABLE = [
  ['Departure', 'From', 'To', 'Seats'],
  ['06:45', 'Hotels', 'Airfield', 55],
  ['07:15', 'Hotels', 'Airfield', 55],
  ['14:00', 'Airfield', 'Hotels', 19],
  ['18:30', 'Airfield', 'Hotels', 55],
  ['21:30', 'Airfield', 'Hotels', 55],
];
