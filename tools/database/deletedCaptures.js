/** Lists the captures that were taken and then deleted on this phone, latest deletion first. */
export const listLocallyDeletedCaptures = async (database, { teamId }) => {
  const rows = await database.selectRows(
    `SELECT deleted_entity, deleted_at_ms FROM uploads
     WHERE deleted_at_ms IS NOT NULL AND team_id = ?1 AND operation = 'createCapture'
       AND deleted_entity IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM captures WHERE team_id = ?1 AND id = uploads.id)
     ORDER BY deleted_at_ms DESC`,
    [teamId],
  );
  return rows.map((row) => ({
    ...JSON.parse(row.deleted_entity),
    deletedAt: new Date(row.deleted_at_ms).toISOString(),
  }));
};
