/** Fails each selectRows call whose SQL includes sqlSubstring. Returns the function that stops it. */
export const failDatabaseReads = ({ session: { database } }, sqlSubstring) => {
  const { selectRows } = database;
  const spy = jest.spyOn(database, 'selectRows').mockImplementation(async (sql, params) => {
    if (sql.includes(sqlSubstring)) throw new Error('Injected by failDatabaseReads');
    return selectRows(sql, params);
  });
  // Live queries keep a reference to the spy, so it must go on answering them.
  return () => spy.mockImplementation(selectRows);
};
