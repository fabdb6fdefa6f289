import { usePicture } from './usePicture';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useCompany = () => useRead('/company');

/** Takes only the details that were changed. The others are read afresh, since a colleague may have changed those. */
export const useSaveCompany = () =>
  useWrite(async (api, changes) => api.put('/company', { ...(await api.get('/company')), ...changes }), {
    inline: true,
  });

// Pictures are cached by their path, so each logo needs its own.
export const useLogo = (key) => usePicture(key && `/company/logo?key=${encodeURIComponent(key)}`, 'full');

/** Takes a picked file, or null to remove the logo. */
export const useSetLogo = () =>
  useWrite((api, file) => (file ? api.upload('/company/logo', { file }) : api.delete('/company/logo')));
