import type { DemoMeet } from './meet';

export async function seedMedia(_meet: DemoMeet): Promise<void> {}
