import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LEVELS } from '../../../../domain/procurement';
import { CardList } from '../../../components/CardList';
import { GridExportDialog } from '../../../components/cells/GridExportDialog';
import { NothingLeft } from '../../../components/NothingLeft';
import { useLayout } from '../../../hooks/useLayout';
import { useStockFile } from '../../../hooks/useProcurement';
import { useSort } from '../../../hooks/useSort';
import { createCellFocus } from '../../../utils/cellFocus';
import { CountDialog } from './CountDialog';
import { StockCard } from './StockCard';
import { stockColumns } from './stockColumns';
import { StockGrid } from './StockGrid';
import { StockTools } from './StockTools';
import { useLevelPasting } from './useLevelPasting';
import { idOf, useShownStock } from './useShownStock';

// In a narrower window, the sidebar and a column of suppliers would cut the products' names short.
const ROOM_FOR_SUPPLIER = 1280;

export function StockBoard({ products, editor }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const wide = useWindowDimensions().width >= ROOM_FOR_SUPPLIER;
  const view = useShownStock(products);
  const [counting, setCounting] = useState(null);
  const [exporting, setExporting] = useState(false);
  const download = useStockFile();
  const [focus] = useState(createCellFocus);
  const grid = useRef(null);
  const sheet = useMemo(() => ({ editor, focus, dense: !isPhone, onCount: setCounting }), [editor, focus, isPhone]);
  const columns = useMemo(() => stockColumns(t, { sheet, wide }), [t, sheet, wide]);
  const { sorted: rows, ...sorting } = useSort(view.shown, columns);
  useLevelPasting({ rows, editor, focus });

  useEffect(() => {
    const reveal = (index) => grid.current?.reveal(index);
    focus.setLayout({ rows: rows.map(idOf), columns: LEVELS, inCards: isPhone, reveal });
  }, [focus, rows, isPhone]);

  const tools = <StockTools view={view} onExport={() => setExporting(true)} />;
  const empty = <NothingLeft onClear={view.showAll} />;

  return (
    <>
      {isPhone ? (
        <CardList
          rows={rows}
          keyOf={idOf}
          renderCard={(product) => <StockCard product={product} sheet={sheet} />}
          header={tools}
          empty={empty}
          initialNumToRender={5}
        />
      ) : (
        <>
          {tools}
          {rows.length > 0 ? <StockGrid ref={grid} {...{ rows, columns, sorting }} /> : empty}
        </>
      )}
      {counting && <CountDialog product={counting} onClose={() => setCounting(null)} />}
      {exporting && (
        <GridExportDialog
          title={t('procurement.stock.exportTitle')}
          message={t('procurement.stock.exportMessage')}
          editor={editor}
          download={download}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}
