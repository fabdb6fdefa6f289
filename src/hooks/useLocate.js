import { useState } from 'react';
import { useDevice } from '../context/DeviceContext';

/** `locate(expected)` gives the present position, or nothing, and then `problem` is for a LocationNotice. */
export function useLocate() {
  const { location } = useDevice();
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState();

  async function locate(expected) {
    setLocating(true);
    const found = await location.find({ ask: true, expected }).finally(() => setLocating(false));
    setProblem(found.problem);
    return found.position;
  }
  return { locate, locating, problem };
}
