import type { DemoMeet } from './meet';

export async function seedResults(_meet: DemoMeet): Promise<void> {}
