import type { NoticePushMessage, PushMessage } from '@loadcall/shared/models/push';
import { act } from '@testing-library/react-native';
import type { PushGateway } from '@/services/alerts/pushGateway';

/** A gateway that emits test notices. */
export class LocalPushGateway implements PushGateway {
  readonly registeredDeviceIds: string[] = [];
  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register(deviceId: string) {
    this.registeredDeviceIds.push(deviceId);
  }

  onMessage(handler: (message: PushMessage) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async emitNotice(competitionId: string, fields: Partial<NoticePushMessage> = {}) {
    const message: NoticePushMessage = {
      kind: 'notice',
      id: 'notice:1',
      competitionId,
      title: 'Briefing moved',
      priority: false,
      authorId: 'organiser',
      sentAt: new Date().toISOString(),
      ...fields,
    };
    await act(async () => this.handlers.forEach((handler) => handler(message)));
  }
}
