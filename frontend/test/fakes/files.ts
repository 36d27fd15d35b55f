export function createFakeFileService() {
  return {
    pickFiles: async () => [],
    subscribeToIncomingFiles: () => () => undefined,
    shareFile: async () => undefined,
  };
}
