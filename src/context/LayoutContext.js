import { createContext, use, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../styles/theme';

export const LayoutContext = createContext(null);
const HoldsContext = createContext(null);

export function useWindowLayout() {
  const { width } = useWindowDimensions();
  const [isPhone, isDesktop] = [width < breakpoints.tablet, width >= breakpoints.desktop];
  return useMemo(() => ({ isPhone, isDesktop }), [isPhone, isDesktop]);
}

/** Gives its children the window's layout, or the one that they have for as long as any of them holds it. */
export function LayoutProvider({ children }) {
  const fitting = useWindowLayout();
  const [layout, setLayout] = useState(fitting);
  const [holds, setHolds] = useState(0);
  if (holds === 0 && layout !== fitting) setLayout(fitting);

  return (
    <HoldsContext value={setHolds}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </HoldsContext>
  );
}

export function useHoldLayout() {
  const setHolds = use(HoldsContext);
  useLayoutEffect(() => {
    setHolds((holds) => holds + 1);
    return () => setHolds((holds) => holds - 1);
  }, [setHolds]);
}
