// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57P shutdown.
// 55000 is also sent when the database refuses connections, and 3D000 when it is missing.
// 57014 and 25P03 are the statement and idle-transaction timeouts.
const UNAVAILABLE_CODE = /^(08|53|57P|57014|25P03|55000|3D000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/;
// pg reports these conditions with no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable|Query read timeout)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return UNAVAILABLE_MESSAGE.test(error.message) || ('code' in error && UNAVAILABLE_CODE.test(String(error.code)));
}
