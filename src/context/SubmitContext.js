import { createContext } from 'react';

/** What Enter does in the text fields inside it, unless a field has its own `onSubmitEditing`. */
export const SubmitContext = createContext(undefined);
