import { DEFAULT_CHANNEL_NAME } from '@loadcall/shared/constants/messaging';
import type { Channel } from '@loadcall/shared/models/channel';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../database/database';
import { ApiError, requireFound } from '../../errors';

const MAX_CHANNEL_COUNT = 20;
const CHANNEL_COLUMNS = 'id, competition_id AS "competitionId", name';

function queryChannels(database: Queryable, competitionId: string): Promise<Channel[]> {
  return database.query(
    `SELECT ${CHANNEL_COLUMNS} FROM channels WHERE competition_id = $1 ORDER BY created_at, id`,
    [competitionId],
  );
}

export function listChannels(context: ServerContext, competitionId: string): Promise<Channel[]> {
  const topic = buildTopic('channels', competitionId);
  return context.cache.getOrLoad(topic, [topic], () => queryChannels(context.database, competitionId));
}

export async function getChannel(database: Queryable, channelId: string): Promise<Channel> {
  const sql = `SELECT ${CHANNEL_COLUMNS} FROM channels WHERE id = $1`;
  return requireFound(await database.queryFirst<Channel>(sql, [channelId]), 'Channel');
}

function insertChannel(transaction: Transaction, competitionId: string, name: string): Promise<Channel> {
  transaction.announceChange(buildTopic('channels', competitionId));
  return transaction.queryOne(
    `INSERT INTO channels (competition_id, name) VALUES ($1, $2) RETURNING ${CHANNEL_COLUMNS}`,
    [competitionId, name],
  );
}

export async function createDefaultChannel(transaction: Transaction, competitionId: string): Promise<void> {
  await insertChannel(transaction, competitionId, DEFAULT_CHANNEL_NAME);
}

function assertNameAvailable(otherChannels: Channel[], name: string): void {
  if (otherChannels.some((channel) => channel.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('channel_name_taken', 'name is already used by another channel');
  }
}

export function createChannel(context: ServerContext, competitionId: string, name: string): Promise<Channel> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.acquireLock(`channels:${competitionId}`);
    const channels = await queryChannels(transaction, competitionId);
    assertNameAvailable(channels, name);
    if (channels.length >= MAX_CHANNEL_COUNT) {
      throw new ApiError('too_many_channels', `A competition has at most ${MAX_CHANNEL_COUNT} channels`, {
        limit: MAX_CHANNEL_COUNT,
      });
    }
    return insertChannel(transaction, competitionId, name);
  });
}

export function renameChannel(context: ServerContext, channel: Channel, name: string): Promise<Channel> {
  return context.database.runTransaction(async (transaction) => {
    const channels = await queryChannels(transaction, channel.competitionId);
    const otherChannels = channels.filter(({ id }) => id !== channel.id);
    assertNameAvailable(otherChannels, name);
    await transaction.query('UPDATE channels SET name = $2 WHERE id = $1', [channel.id, name]);
    transaction.announceChange(buildTopic('channels', channel.competitionId));
    return { ...channel, name };
  });
}

export function deleteChannel(context: ServerContext, channel: Channel): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.query('DELETE FROM channels WHERE id = $1', [channel.id]);
    transaction.announceChange(buildTopic('channels', channel.competitionId));
    transaction.announceChange(buildTopic('organise', channel.competitionId));
  });
}
