// The outbox and uploads tables share these columns and their rules.

/**
 * SQL condition for a row that may be sent at the time in parameter ?1. A time before
 * failed_at_ms means that the clock was set back, which must not prolong the back-off.
 */
export const IS_DUE_SQL = 'refusal_code IS NULL AND (?1 >= retry_at_ms OR ?1 < failed_at_ms)';

export const CLEAR_BACK_OFF_SQL =
  'refusal_code = NULL, failure_count = 0, failed_at_ms = 0, retry_at_ms = 0';
