import { useState } from 'react';
import { HeaderExport } from '../../../components/HeaderExport';
import { ExportDialog } from './ExportDialog';
import { usePlanView } from './usePlanView';

export function ExportButton({ grid, editor }) {
  const view = usePlanView(grid);
  const [open, setOpen] = useState(false);
  return (
    <>
      <HeaderExport onPress={() => setOpen(true)} />
      {open && <ExportDialog view={view} editor={editor} onClose={() => setOpen(false)} />}
    </>
  );
}
