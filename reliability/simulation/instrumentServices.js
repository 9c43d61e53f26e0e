export class DiskFullError extends Error {}

const FILE_METHODS = [
  'moveFile',
  'getSizeBytes',
  'listCameraCache',
  'deleteFile',
  'deleteDirectory',
];

const wrapMethods = (service, wrapMethod, names = Object.keys(service)) => ({
  ...service,
  ...Object.fromEntries(names.map((name) => [name, wrapMethod(service[name])])),
});

/**
 * Returns device services in which each call on SQLite, a file or key-value storage is a point
 * where the app can die. `guardCall` wraps those calls, and `checkDiskSpace` precedes each write.
 */
export const instrumentServices = (services, { scheduler, guardCall, checkDiskSpace }) => {
  const scheduleCall =
    (method) =>
    (...args) =>
      scheduler.enqueueFileTask(() => method(...args));

  const requireDiskSpace =
    (method) =>
    async (...args) => {
      checkDiskSpace();
      return method(...args);
    };

  const instrumentStorage = (storage) =>
    wrapMethods(wrapMethods(storage, requireDiskSpace, ['setItem']), guardCall);

  const openDatabase = async (name) => {
    const connection = await services.database.openDatabase(name);
    let hasUncommittedChanges = false;
    const runAsync = async (sql, params) => {
      const result = await connection.runAsync(sql, params);
      hasUncommittedChanges ||= result.changes > 0;
      return result;
    };
    const execAsync = async (sql) => {
      if (sql.startsWith('BEGIN')) hasUncommittedChanges = false;
      if (sql === 'COMMIT' && hasUncommittedChanges) checkDiskSpace();
      return connection.execAsync(sql);
    };
    return wrapMethods({ ...connection, runAsync, execAsync }, guardCall);
  };

  return {
    ...services,
    // The scheduler holds requests for any length of real time.
    httpAdapter: (config) => services.httpAdapter({ ...config, timeout: 0 }),
    database: { ...services.database, openDatabase: guardCall(openDatabase) },
    files: wrapMethods(services.files, (method) => guardCall(scheduleCall(method)), FILE_METHODS),
    // Not guarded: all phones share the module-level mutex that a dead app would keep holding.
    images: wrapMethods(services.images, (method) => requireDiskSpace(scheduleCall(method)), [
      'createThumbnail',
    ]),
    writeCameraFile: guardCall(requireDiskSpace(scheduleCall(services.writeCameraFile))),
    secureStorage: instrumentStorage(services.secureStorage),
    settingsStorage: instrumentStorage(services.settingsStorage),
  };
};
