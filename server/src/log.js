import pino from 'pino';

/** JSON lines on standard output. An error goes in as `{ error: redactedError(error) }`, never whole. */
export const createLog = ({ logLevel }) =>
  pino({
    level: logLevel,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  });
