import type { RunningServer } from '../server/src/server';
import { ORGANISER_EMAIL, VOLUNTEER_EMAIL } from './demo/meet';

/** Prints the addresses, the test logins, every shared code and the personal code that opens most sports. */
export async function printWelcome({ port, context }: RunningServer, metroUrl: string): Promise<void> {
  const codes = await context.database.query<{ code: string; description: string }>(
    `(SELECT code, 'personal, ' || athletes.name AS description
      FROM invitation_codes JOIN athletes ON athletes.id = athlete_id WHERE revoked_at IS NULL
      ORDER BY (SELECT count(*) FROM entries WHERE entries.athlete_id = athletes.id) DESC, athletes.name LIMIT 1)
     UNION ALL
     (SELECT code, 'shared, ' || competitions.name
      FROM invitation_codes JOIN competitions ON competitions.id = competition_id
      WHERE athlete_id IS NULL AND revoked_at IS NULL ORDER BY competitions.created_at)`,
  );
  console.log(`
Loadcall is running. Press Ctrl-C to stop.

  App     http://localhost:${port}
  API     http://localhost:${port}/api
  Metro   port ${new URL(metroUrl).port}, for development builds on phones

Test logins (Settings > Sign in; the mailed code is printed here):
  ${ORGANISER_EMAIL}   administrator and organiser
  ${VOLUNTEER_EMAIL}   volunteer

Invitation codes:
${codes.map(({ code, description }) => `  ${code}   ${description}`).join('\n')}
`);
}
