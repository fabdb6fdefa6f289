import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { openFieldWork } from '../services/sync/fieldWork';

/** Keeps the signed-in agent's store open. Gives `fieldWork`, or else whether it is `blocked` or has `failed`. */
export function useOpenFieldWork() {
  const device = useDevice();
  const { personId, orgId, api } = useSession();
  const [state, setState] = useState({});
  const [attempt, setAttempt] = useState(0);
  const { fieldWork } = state;

  useEffect(() => {
    let wanted = true;
    const show = (next) => wanted && setState(next);
    const { opened, close } = openFieldWork(device, { personId, orgId, api }, () => show({ blocked: true }));
    opened.then(
      (ready) => show({ fieldWork: ready }),
      (error) => {
        console.warn(error);
        show({ failed: true });
      },
    );
    return () => {
      wanted = false;
      close();
    };
  }, [device, personId, orgId, api, attempt]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (next) => next === 'active' && fieldWork?.syncNow());
    return () => subscription.remove();
  }, [fieldWork]);

  function retry() {
    setState({});
    setAttempt(attempt + 1);
  }
  return { ...state, retry };
}
