/** Returns a line such as "Video 0:42 · Today, 9:31 AM". */
export const describeUpload = (upload, translator) => {
  const { t, formatDuration, formatSiteDateTime, formatDateTime } = translator;
  const name = upload.name ?? t(`uploads.kinds.${upload.kind}`);
  const duration = upload.durationS ? ` ${formatDuration(upload.durationS)}` : '';
  const time = upload.takenAt
    ? formatSiteDateTime(upload.takenAt)
    : formatDateTime(upload.createdAtMs);
  return `${name}${duration} · ${time}`;
};
