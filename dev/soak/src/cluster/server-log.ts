import type { Monitor } from "../monitor";

/** SQLSTATE classes 22, 23, 40 and 42: bad data, a broken constraint, a deadlock and bad SQL. */
const QUERY_DEFECT_PATTERN = /"code":"(22|23|40|42)\w{3}"/;

/** A background task can log a lost connection or a timeout after its fault window has closed. */
const CONNECTIVITY_ERROR_PATTERN =
  /ECONNREFUSED|ECONNRESET|EPIPE|ECONNECTION|ESOCKET|421 |due to timeout|fetch failed|"57P01"|Connection terminated|not queryable/;

/** Reports a server's error-level log `line` unless an injected fault explains it. */
export function checkLogLine(monitor: Monitor, line: string): void {
  if (QUERY_DEFECT_PATTERN.test(line)) {
    monitor.reportViolation("No query deadlocks or breaks a constraint", line);
  } else if (!monitor.isFailureAllowed("server_error") && !CONNECTIVITY_ERROR_PATTERN.test(line)) {
    monitor.reportViolation("No server logs an error that no fault explains", line);
  }
}
