import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { SubmitContext } from '../../../context/SubmitContext';
import { useArchiving } from '../../../hooks/useCatalogue';
import { useLayout } from '../../../hooks/useLayout';
import { useLeaveWhenSaved } from '../../../hooks/useLeaveWhenSaved';

/** The screen around the fields of a product or outlet: it saves `form` through `write`, and archives or restores. */
export function RecordForm({ list, record, form, write, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { toast } = useFeedback();
  const { isDesktop } = useLayout();
  const archiving = useArchiving(list);
  const [addsAnother, setAddsAnother] = useState(false);

  useLeaveWhenSaved(form, write, ({ name = record.name }) => {
    toast(t('catalogue.saved', { name }));
    if (addsAnother) navigation.replace(route.name);
    else navigation.goBack();
  });

  function saving(another) {
    function save(values) {
      setAddsAnother(another);
      if (!write.isPending) write.mutate(values);
    }
    return { busy: write.isPending && addsAnother === another, onPress: form.handleSubmit(save), style: styles.button };
  }

  const footer = (
    <>
      <ErrorNotice error={write.error} />
      <Row gap="md">
        {!record && <Button variant="secondary" label={t('catalogue.saveAndAdd')} {...saving(true)} />}
        <Button label={t('actions.save')} {...saving(false)} />
      </Row>
    </>
  );
  const archive = record && !record.linked && (
    <Button
      small
      variant="secondary"
      icon={record.active ? 'archive-outline' : 'arrow-undo-outline'}
      label={t(record.active ? 'catalogue.archive' : 'catalogue.restore')}
      busy={archiving.isPending}
      onPress={() => archiving.mutate(record, { onSuccess: () => !form.formState.isDirty && navigation.goBack() })}
    />
  );

  return (
    <Screen
      back
      title={t(`catalogue.${list}.${record ? 'edit' : 'new'}`)}
      width="form"
      actions={archive}
      footer={footer}
    >
      {record && !record.active && (
        <Notice tone="warning" icon="archive-outline" message={t(`catalogue.${list}.isArchived`)} />
      )}
      {/* On a touch keyboard, Enter is how people close it. */}
      <SubmitContext value={isDesktop && saving(false).onPress}>{children}</SubmitContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
