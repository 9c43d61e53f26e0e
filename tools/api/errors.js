const UNANSWERED_CODES = ['unreachable', 'timeout'];
const RETRYABLE_STATUSES = [401, 408, 429];
const RETRYABLE_CODES = ['checksum_mismatch', 'range_mismatch'];

/** A failed request. `status` is null when the reply did not come from our server. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fields = {}, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

/** For a reply that something else gave in our server's place, such as a captive portal. */
export const createUnreachableError = (message) => new ApiError({ code: 'unreachable', message });

export const isUnansweredError = (error) =>
  error instanceof ApiError && UNANSWERED_CODES.includes(error.code);

/** Whether our server rejected the request in a way that repeating it would not change. */
export const isRefusalError = (error) =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !RETRYABLE_STATUSES.includes(error.status) &&
  !RETRYABLE_CODES.includes(error.code);
