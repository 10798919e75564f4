import type { DemoMeet } from './meet';

export async function seedManifest(_meet: DemoMeet): Promise<void> {}
