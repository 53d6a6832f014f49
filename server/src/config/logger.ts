import winston, { type Logger } from 'winston';

/** Writes to standard error, for the service manager to keep. */
export function createLogger(): Logger {
  const { combine, printf, timestamp } = winston.format;
  return winston.createLogger({
    format: combine(
      timestamp(),
      printf((entry) => `${String(entry.timestamp)} ${entry.level}: ${String(entry.message)}`),
    ),
    transports: [new winston.transports.Stream({ stream: process.stderr })],
  });
}
