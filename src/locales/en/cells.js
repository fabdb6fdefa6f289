export const cells = {
  status: { saving: 'Saving', saved: 'Saved', unsaved: 'Not saved' },
  paste: {
    done_one: 'Pasted {{count, number}} cell.',
    done_other: 'Pasted {{count, number}} cells.',
    headings: 'Nothing was pasted. Copy the figures without their headings, or with their SKUs.',
  },
  undo: {
    last: 'Undo last change',
    done_zero: 'Those cells have changed since, so they stay as they are.',
    done_one: 'Put back {{count, number}} cell.',
    done_other: 'Put back {{count, number}} cells.',
  },
  trouble: {
    title: 'Cells not saved',
    review: 'Review all {{count, number}} unsaved cells',
    invalid: '“{{text}}” is not saved. {{problem}}',
    failed: 'Your change to {{mine}} is not saved yet. {{problem}}',
    conflict: '{{by}} changed this {{age}}, to {{theirs}}. You entered {{mine}}.',
    keepTheirs: 'Keep theirs',
    useMine: 'Use mine',
    useAllMine: 'Use all of mine',
    discard: 'Discard',
    discardAll: 'Discard all of mine',
  },
  export: {
    unsaved: 'Cells that are not saved are left out.',
    xlsx: 'Excel workbook (XLSX)',
    csv: 'CSV file',
  },
};
