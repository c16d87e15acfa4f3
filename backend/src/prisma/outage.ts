/** Prisma's codes for a server that can't be reached, has no room, or lacks a migration. */
const PRISMA_CODES = /^P(10\d\d|202[1248]|2037)$/;
/** PostgreSQL's classes for lost connections, spent resources, shutdowns and a read-only standby. */
const SQL_STATES = /^(08|53|57|58|25006|25P03)/;
const SOCKET_CODES = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|AI_AGAIN|NOTFOUND)/;
const ADAPTER_KINDS = /^(Database|Connection|Socket|Tls|Authentication|TooMany|TableDoesNot)/;
/** The driver gives these no code. */
const DRIVER_MESSAGES = /Connection terminated|trying to connect|not queryable|connect ENOENT/;

interface Fault {
  message?: string;
  code?: string;
  kind?: string;
  cause?: Fault;
  meta?: { driverAdapterError?: Fault };
}

/** Tells a database that is out of service from a query that is at fault. */
export function isDatabaseOutage(thrown: unknown): boolean {
  const { message = '', code = '', kind = '', cause, meta } = thrown as Fault;
  const inner = meta?.driverAdapterError ?? cause;
  return (
    PRISMA_CODES.test(code) ||
    SQL_STATES.test(code) ||
    SOCKET_CODES.test(code) ||
    ADAPTER_KINDS.test(kind) ||
    DRIVER_MESSAGES.test(message) ||
    (inner !== undefined && isDatabaseOutage(inner))
  );
}
