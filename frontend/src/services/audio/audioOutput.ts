export function createAudioOutput(): null {
  return null;
}
