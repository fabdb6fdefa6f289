import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { likelyDuplicates } from '../../../../domain/duplicateOutlets';
import { changedFields } from '../../../../domain/edits';
import { outletDetails } from '../../../../domain/schemas/catalogue';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { LocationNotice } from '../../../components/LocationNotice';
import { OutletFields } from '../../../components/OutletFields';
import { Screen } from '../../../components/Screen';
import { SubmitContext } from '../../../context/SubmitContext';
import { useChainChoices, useSaveOutlet } from '../../../hooks/useFieldOutlets';
import { useLayout } from '../../../hooks/useLayout';
import { useLocate } from '../../../hooks/useLocate';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { DuplicateDialog } from './DuplicateDialog';
import { MissingOutlet } from './MissingOutlet';

const valuesOf = ({ name = '', chainId = null, address = '', lat = null, lng = null }) => ({
  name,
  chainId,
  address,
  lat,
  lng,
});

/** Edits the outlet `id`, or adds one: with a `name` to start from, and with `purpose: 'stop'` to today's route too. */
export function OutletFormScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'outlets.form' });
  const { id, name, purpose } = route.params ?? {};
  const { isDesktop } = useLayout();
  const outlet = useRecord('outlet', id);
  const outlets = useRecords('outlet');
  const chains = useChainChoices();
  const form = useSchemaForm(outletDetails, valuesOf(outlet ?? { name }));
  const { locate, problem } = useLocate();
  const saveOutlet = useSaveOutlet(id, { asStop: purpose === 'stop' });
  const scrollRef = useRef(null);
  const [doubt, setDoubt] = useState(null);
  // Leaving takes a render, so that the guard has stood down by then.
  const [exit, setExit] = useState(null);

  useUnsavedGuard(form.formState.isDirty && !exit);
  useEffect(() => {
    if (exit?.id) navigation.replace('Outlet', exit);
    else if (exit) navigation.goBack();
  }, [exit, navigation]);

  // The notice ends the form, below the edge of a small phone, and has its place only in the next frame.
  useEffect(() => {
    if (problem) requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }, [problem]);

  if (id && !outlet) return <MissingOutlet />;

  async function save(details) {
    setDoubt(null);
    // Fields left alone are not written, since a sync may have brought newer values meanwhile.
    const savedId = await saveOutlet(id ? changedFields(form.formState.defaultValues, details) : details);
    if (savedId) setExit(id || purpose ? {} : { id: savedId });
  }

  const submit = form.handleSubmit((details) => {
    const matches = likelyDuplicates(details, outlets, outlet);
    return matches.length > 0 ? setDoubt({ details, matches }) : save(details);
  });

  function openInstead(match) {
    setDoubt(null);
    setExit({ id: match.id });
  }

  return (
    <Screen
      back
      title={t(id ? 'editTitle' : 'newTitle')}
      width="form"
      scrollRef={scrollRef}
      footer={<Button label={t('save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <Column gap="lg">
          {/* On a touch keyboard, Enter is the way on to the position's button and must not save without it. */}
          <SubmitContext value={isDesktop ? submit : undefined}>
            <OutletFields form={form} chains={chains} locate={() => locate(outlet)} />
          </SubmitContext>
          <LocationNotice problem={problem} />
        </Column>
      </Card>
      {doubt && (
        <DuplicateDialog
          matches={doubt.matches}
          onOpen={openInstead}
          onSave={() => save(doubt.details)}
          onClose={() => setDoubt(null)}
        />
      )}
    </Screen>
  );
}
