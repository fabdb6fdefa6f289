import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';

/** Loads the device's `Viewfinder`. `status` is 'starting', 'ready', 'denied', 'missing' or 'failed'. */
export function useViewfinder() {
  const { loadViewfinder } = useDevice();
  const [{ Viewfinder, attempt }, setLoaded] = useState({ attempt: 0 });
  const [status, setStatus] = useState('starting');

  useEffect(() => {
    loadViewfinder().then(
      (found) => (found ? setLoaded({ Viewfinder: found, attempt }) : setStatus('missing')),
      () => setStatus('failed'),
    );
  }, [loadViewfinder, attempt]);

  function retry() {
    setStatus('starting');
    setLoaded({ attempt: attempt + 1 });
  }

  return { Viewfinder, status, onStatus: setStatus, retry };
}
