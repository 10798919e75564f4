import type { DemoMeet } from './meet';

export async function seedAccess(_meet: DemoMeet): Promise<void> {}
