import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../styles/theme';

export function useLayout() {
  const { width } = useWindowDimensions();
  return { isPhone: width < breakpoints.tablet, isDesktop: width >= breakpoints.desktop };
}
