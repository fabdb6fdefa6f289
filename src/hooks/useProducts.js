import { useRead } from './useRead';

export const useProducts = () => useRead('/products');
