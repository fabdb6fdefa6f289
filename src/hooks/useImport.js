import { useState } from 'react';
import { useWrite } from './useWrite';

/**
 * One file on its way through a kind of import. `reading` is how the server last read it, and `choices` what the user
 * had said by then: its `format` and the kind's options.
 */
export function useImport(kind) {
  const [{ reading, choices }, setState] = useState({});
  const [progress, setProgress] = useState(0);
  const path = `/imports/${kind}/${reading?.id}`;

  async function send(api, file) {
    setProgress(0);
    setState({ reading: await api.upload(`/imports/${kind}`, { file }, setProgress), choices: { format: {} } });
  }

  async function readAgain(api, { format, ...options }) {
    // Another sheet or encoding has other headings.
    const columns = format?.sheet || format?.encoding ? undefined : choices.format.columns;
    const measures = { ...choices.format.measures, ...format?.measures };
    const next = { ...choices, ...options, format: { ...choices.format, columns, ...format, measures } };
    setState({ reading: await api.post(`${path}/preview`, next), choices: next });
  }

  return {
    kind,
    reading,
    choices,
    upload: { ...useWrite(send, { inline: true }), progress },
    reread: useWrite(readAgain),
    apply: useWrite((api, consent) => api.post(`${path}/apply`, { ...choices, ...consent })),
    badRowsFile: { path: `${path}/bad-rows`, params: { ...choices, format: JSON.stringify(choices?.format) } },
    startOver: () => setState({}),
  };
}
