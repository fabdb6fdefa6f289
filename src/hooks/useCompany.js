import { usePicture } from './usePicture';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useCompany = () => useRead('/company');

export const useSaveCompany = () => useWrite((api, edit) => api.put('/company', edit), { inline: true });

// Pictures are cached by their path, so each logo needs its own.
export const useLogo = (key) => usePicture(key && `/company/logo?key=${encodeURIComponent(key)}`, 'full');

/** Takes a picked file, or null to remove the logo. */
export const useSetLogo = () =>
  useWrite((api, file) => (file ? api.upload('/company/logo', { file }) : api.delete('/company/logo')));
