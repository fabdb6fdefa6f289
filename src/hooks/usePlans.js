import { planGrid } from '../services/store/planGrid';
import { useDownload } from './useDownload';
import { useGrid, useGridEditor } from './useGridEditor';
import { useRead } from './useRead';

export const usePlanGrid = () => useGrid(planGrid);

export const usePlanEditor = () => useGridEditor(planGrid);

export const usePastPlans = ({ from, to, isPast }) => useRead('/plans/past', { from, to }, { enabled: isPast });

export const usePlanExport = ({ isPast }) => useDownload(isPast ? '/plans/past/export' : '/plans/export');
