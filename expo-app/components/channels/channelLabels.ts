import { DEFAULT_CHANNEL_NAME } from '@loadcall/shared/constants/messaging';
import type { Channel, ThreadSummary } from '@loadcall/shared/models/channel';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/utils/text/bidi';

const REFERENCE_LENGTH = 4;

export function getChannelName(t: TFunction, { name }: Channel): string {
  return name === DEFAULT_CHANNEL_NAME ? t('channels.defaultName') : name;
}

/** A shared code names nobody, so the start of the participant's id tells such threads apart. */
export function getParticipantName(t: TFunction, { athlete, participantId }: ThreadSummary): string {
  const reference = (participantId ?? '').slice(0, REFERENCE_LENGTH).toUpperCase();
  return athlete ? joinDetails(athlete.name, athlete.delegation) : t('inbox.anonymous', { reference });
}
