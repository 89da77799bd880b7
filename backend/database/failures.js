const hasCode = (error, pattern) => pattern.test(error.code ?? '');

/** On PostgreSQL it spoils the transaction, so catch it outside write(). */
export const isUniqueViolation = (error) =>
  hasCode(error, /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/);

/** On PostgreSQL, another write can delete a record between our reading and referring to it. */
export const isReferenceGone = (error) => hasCode(error, /^23503$/);

// SQLite reports a spent quota as a failed write.
export const isDiskFull = (error) =>
  hasCode(error, /^(53100|SQLITE_(FULL|IOERR_WRITE|IOERR_SHMSIZE)|ENOSPC|EDQUOT|EFBIG)$/);

// pg gives a broken connection no code, only a message.
export const isDatabaseDown = (error) =>
  hasCode(error, /^(08...|57P0.|53300|40P01|SQLITE_(BUSY|IOERR).*)$/) ||
  hasCode(error, /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/) ||
  /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(error.message);
