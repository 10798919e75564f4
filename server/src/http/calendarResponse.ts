import type { Response } from 'express';

export function sendCalendar(response: Response, calendarFile: string): void {
  response.attachment('schedule.ics').send(calendarFile);
}
