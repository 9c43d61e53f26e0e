/**
 * Registers a stand-in for an Expo package's Swift and Kotlin, so that its real JavaScript runs.
 * Call it before the package is loaded.
 */
export const installNativeModule = (name, members) => {
  globalThis.expo.modules[name] = members;
  return members;
};
