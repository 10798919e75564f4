import type { Response } from 'express';
import { buildCalendarFile, type CalendarContent } from '../services/calendarFile';

export function sendCalendar(response: Response, content: CalendarContent): void {
  response.attachment('schedule.ics').send(buildCalendarFile(content));
}
