import type { DemoMeet } from './meet';

export async function seedRoster(_meet: DemoMeet): Promise<void> {}
