import type { FastifyRequest } from 'fastify';
import { destination, type Logger, pino } from 'pino';
import { codeOf, withoutParameters } from './errors';
import type { Settings } from './settings';

export type Log = Logger;

/** JSON lines on standard error. They hold no token, code, query string or message text. */
export const createLog = ({ LOG_LEVEL }: Settings): Log =>
  pino(
    {
      level: LOG_LEVEL,
      serializers: {
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
        err: (error: unknown) => {
          const { name, message, stack } = withoutParameters(error);
          return { name, code: codeOf(error), message, stack };
        },
      },
    },
    destination({ fd: process.stderr.fd, sync: true }),
  );
