import type { DemoMeet } from './meet';

export async function seedMessaging(_meet: DemoMeet): Promise<void> {}
