import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { NOTES_LENGTH } from '../../../../domain/visits';
import { Card } from '../../../components/Card';
import { Input } from '../../../components/Input';
import { Notice } from '../../../components/Notice';
import { useRecordWrites } from '../../../hooks/useRecords';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';

/** Every keystroke goes to disk. Text that the disk refuses stays in the box until it has been saved. */
export function VisitNotes({ visit, scrollRef }) {
  const { t } = useTranslation();
  const { save } = useRecordWrites();
  const [unsaved, setUnsaved] = useState(null);
  const notes = unsaved?.notes ?? visit.notes;
  const box = useRef(null);
  useUnsavedGuard(Boolean(unsaved?.failed));

  // The notes end the page, where the keyboard would cover them.
  useEffect(() => {
    const shown = Keyboard.addListener(
      'keyboardDidShow',
      () => box.current?.isFocused() && scrollRef.current?.scrollToEnd(),
    );
    return () => shown.remove();
  }, [scrollRef]);

  async function change(text) {
    const edit = { notes: text };
    setUnsaved(edit);
    const saved = await save('visit', { id: visit.id, ...edit });
    const outcome = saved ? null : { ...edit, failed: true };
    setUnsaved((latest) => (latest === edit ? outcome : latest));
  }

  return (
    <Card
      title={t('visit.notes.title')}
      note={t(notes.length < NOTES_LENGTH ? 'visit.notes.hint' : 'visit.notes.full', { limit: NOTES_LENGTH })}
    >
      <Input
        ref={box}
        multiline
        label={t('visit.notes.label')}
        placeholder={t('visit.notes.placeholder')}
        maxLength={NOTES_LENGTH}
        value={notes}
        onChangeText={change}
      />
      {unsaved?.failed && (
        <Notice
          tone="danger"
          message={t('visit.notes.failed')}
          action={{ label: t('actions.retry'), onPress: () => change(notes) }}
        />
      )}
    </Card>
  );
}
