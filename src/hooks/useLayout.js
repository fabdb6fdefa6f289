import { use } from 'react';
import { LayoutContext } from '../context/LayoutContext';

/** `{isPhone, isDesktop}`. Under an open overlay they wait for it to close. */
export const useLayout = () => use(LayoutContext);
