import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { KeyHandler } from '../services/device/types';
import { useDevice } from './useStores';

/** Sends keyboard and pedal events to `handler` while the calling screen is in front. */
export function useKeyHandler(handler: KeyHandler): void {
  const { keys } = useDevice();
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useFocusEffect(useCallback(() => keys.setHandler((event) => handlerRef.current(event)), [keys]));
}
