import { createContext } from 'react';

/** The current `toast`, and `addOutlet(id)`, which gives the function that removes that outlet. */
export const ToastContext = createContext(null);
