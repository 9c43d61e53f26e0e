/** Returns the bytes of this account's files: unsent, already uploaded, and renditions. */
export const getStorageUsage = (database) =>
  database.selectRow(
    `SELECT
       (SELECT total(size_bytes) FROM uploads WHERE state != 'uploaded') AS unsentBytes,
       (SELECT total(size_bytes) FROM uploads WHERE state = 'uploaded') AS uploadedBytes,
       (SELECT total(size_bytes) FROM rendition_files) AS renditionBytes`,
  );
