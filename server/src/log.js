import pino from 'pino';

/** JSON lines on standard output. An error goes in as `{ error: redactedError(error) }`, never whole. */
export const createLog = ({ logLevel }) =>
  pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
    },
    // An asynchronous write can be lost or reordered when the process exits.
    pino.destination({ sync: true }),
  );
