import type { DemoMeet } from './meet';

export async function seedAccess({ organiser, competitions }: DemoMeet): Promise<void> {
  for (const { id } of Object.values(competitions)) await organiser.post(`/competitions/${id}/codes`);
  await organiser.post(`/competitions/${competitions.parachuting.id}/codes/personal`);
}
