import winston from 'winston';

export type Logger = winston.Logger;

export function createLogger(): Logger {
  return winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}
