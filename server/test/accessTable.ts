export const CALLERS = [
  'follower',
  'participant',
  'otherParticipant',
  'revokedParticipant',
  'volunteer',
  'organiser',
  'otherOrganiser',
];

/** Who may call each route of a competition with every section reserved. `C` is that competition, `E` its event. */
export const ROUTE_GROUPS = [
  {
    allowedCallers: CALLERS,
    routes: `
      GET /health, GET /site, GET /viewer, GET /search, POST /auth/code, POST /auth/login, POST /devices,
      POST /passes/sync, GET C, POST C/access, GET E, GET E/feed, GET E/calendar, GET E/programme,
      GET E/overview, GET E/medals, GET E/delegations/:delegation`,
  },
  {
    allowedCallers: ['participant', 'organiser'],
    routes: `
      GET C/manifest, GET C/results, GET C/results/summary, GET C/results/ranks, GET C/disciplines,
      GET C/disciplines/:disciplineId, GET C/disciplines/:disciplineId/corrections,
      GET C/disciplines/:disciplineId/scores/export, GET C/athletes, GET C/teams, GET C/documents,
      GET C/documents/files/:fileId, GET C/notices, GET C/activities, GET C/calendar, GET C/weather,
      GET C/weather/report, GET C/channels, GET C/channels/:channelId/messages,
      POST C/channels/:channelId/messages, GET C/notices/:noticeId`,
  },
  {
    allowedCallers: ['participant', 'volunteer', 'organiser'],
    routes:
      'GET C/photos, GET C/photos/:photoId, GET C/photos/:photoId/image, GET C/photos/:photoId/thumbnail',
  },
  { allowedCallers: ['participant'], routes: 'POST C/notices/:noticeId/read, GET C/threads' },
  { allowedCallers: ['volunteer', 'organiser'], routes: 'GET C/photos/mine, POST C/photos' },
  {
    allowedCallers: ['volunteer', 'organiser', 'otherOrganiser'],
    routes: 'POST /auth/logout, GET /time-zones, GET /time-zones/offsets',
  },
  {
    allowedCallers: ['organiser'],
    routes: `
      PATCH C, DELETE C, POST C/close, GET C/organise, PATCH E, DELETE E, POST E/close,
      GET C/staff, POST C/staff, DELETE C/staff/:accountId,
      POST C/manifest/check-in, PUT C/manifest/hold, POST C/manifest/resume, POST C/manifest/plan,
      GET C/still-to-jump, POST C/loads, PATCH C/loads/:loadId, POST C/loads/reorder, POST C/loads/move-slots,
      GET C/aircraft, POST C/aircraft, PUT C/aircraft/:aircraftId, DELETE C/aircraft/:aircraftId,
      POST C/disciplines, PATCH C/disciplines/:disciplineId, DELETE C/disciplines/:disciplineId,
      PUT C/disciplines/:disciplineId/state, PUT C/disciplines/:disciplineId/entrants,
      PATCH C/disciplines/:disciplineId/entrants/:entrantId, PUT C/disciplines/:disciplineId/scores,
      POST C/disciplines/:disciplineId/scores/import, POST C/disciplines/:disciplineId/jury-decisions,
      DELETE C/disciplines/:disciplineId/jury-decisions/:decisionId,
      POST C/athletes, PATCH C/athletes/:athleteId, DELETE C/athletes/:athleteId,
      POST C/athletes/:athleteId/anonymise, GET C/event-athletes, POST C/entries/import,
      POST C/teams, PATCH C/teams/:teamId, DELETE C/teams/:teamId, POST C/teams/:teamId/substitutions,
      DELETE C/teams/:teamId/substitutions/:athleteId,
      GET C/invitations, POST C/codes, POST C/codes/personal, DELETE C/codes/:codeId, POST C/passes/check,
      POST C/notices, PATCH C/notices/:noticeId, DELETE C/notices/:noticeId, GET C/confirmations,
      GET C/notices/:noticeId/unconfirmed, POST E/notices, PATCH E/notices/:noticeId, DELETE E/notices/:noticeId,
      POST C/activities, PATCH C/activities/:activityId, DELETE C/activities/:activityId,
      POST C/activities/:activityId/delay, POST E/activities, PATCH E/activities/:activityId,
      DELETE E/activities/:activityId, POST E/activities/:activityId/delay,
      POST C/channels, PATCH C/channels/:channelId, DELETE C/channels/:channelId, GET C/inbox,
      POST C/documents, PATCH C/documents/:documentId, DELETE C/documents/:documentId,
      GET C/photos/review-queue, PATCH C/photos/:photoId, DELETE C/photos/:photoId,
      PUT C/weather/limit, POST C/weather/readings, DELETE C/weather/readings/:readingId`,
  },
  // These are for administrators, and none of the callers is one.
  {
    allowedCallers: [],
    routes: 'POST /competitions, POST /events, GET /admin/catalog, POST /admin/sign-in-codes',
  },
];

export const TOPIC_GROUPS = [
  { allowedCallers: CALLERS, kinds: ['competition', 'event', 'alerts'] },
  {
    allowedCallers: ['participant', 'organiser'],
    kinds: [
      'manifest',
      'results',
      'teams',
      'documents',
      'notices',
      'schedule',
      'weather',
      'channels',
      'thread',
    ],
  },
  { allowedCallers: ['participant', 'volunteer', 'organiser'], kinds: ['photos'] },
  { allowedCallers: ['organiser'], kinds: ['organise'] },
];
