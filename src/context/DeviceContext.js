import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

/** What the entry point handed in: the phone's or the browser's way of doing each thing. */
export const useDevice = () => use(DeviceContext);
