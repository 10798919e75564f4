export type ChannelClientEvents = Record<never, never>;
export type ChannelServerEvents = Record<never, never>;
