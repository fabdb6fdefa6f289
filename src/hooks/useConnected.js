import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => onlineManager.subscribe(onChange);
const isConnected = () => onlineManager.isOnline();

/** Whether the device says that it has a connection. */
export const useConnected = () => useSyncExternalStore(subscribe, isConnected);
