import type { AudioEngine } from './types';

export function createAudioEngine(_output: null): AudioEngine {
  const ignoreCall = (): void => undefined;
  return {
    prepare: ignoreCall,
    start: ignoreCall,
    update: ignoreCall,
    restartBar: ignoreCall,
    queueSegue: ignoreCall,
    exitVamp: ignoreCall,
    stop: ignoreCall,
    setMuted: ignoreCall,
    setChannelRouting: ignoreCall,
    subscribe: () => ignoreCall,
  };
}
