import type { Database } from '../../server/src/database/database';

const DEMO_CONDITIONS_BY_TABLE = {
  events: 'id = demo.event_id',
  competitions: 'id = ANY(demo.competition_ids)',
  activities: 'activities.event_id = demo.event_id OR competition_id = ANY(demo.competition_ids)',
};

/** Moves the demo forward by the days since it last ran, so that it is live on any day. */
export function moveDemoToToday(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [table, condition] of Object.entries(DEMO_CONDITIONS_BY_TABLE)) {
      await transaction.query(
        `UPDATE ${table} SET starts_at = starts_at + demo.shift, ends_at = ends_at + demo.shift
         FROM (SELECT *, make_interval(days => current_date - dated_for) AS shift FROM demo_meet) demo
         WHERE ${condition}`,
      );
    }
    await transaction.query('UPDATE demo_meet SET dated_for = current_date');
  });
}
