import type { DemoMeet } from './meet';

export async function seedSchedule(_meet: DemoMeet): Promise<void> {}
