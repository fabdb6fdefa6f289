import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Column } from './Column';
import { CoordinateField } from './CoordinateField';
import { FormField } from './FormField';
import { Row } from './Row';
import { Select } from './Select';
import { Text } from './Text';

const COORDINATES = ['lat', 'lng'];

/**
 * An outlet's `name`, `chainId`, `address`, `lat` and `lng`, for a form from useSchemaForm. `chains` are
 * `{id, name, active}`. `locate()` resolves to `{lat, lng}`, or to nothing once it has told the user why not.
 */
export function OutletFields({ form, chains, locate, autoFocus }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalogue.outletFields' });
  const [locating, setLocating] = useState(false);
  const offered = chains.filter(({ id, active = true }) => active || id === form.formState.defaultValues.chainId);
  const options = [
    { value: null, label: t('noChain') },
    ...offered.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function setPosition(position) {
    const how = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    for (const name of COORDINATES) form.setValue(name, Number(position[name].toFixed(6)), how);
  }

  async function findPosition() {
    setLocating(true);
    const position = await locate().finally(() => setLocating(false));
    if (position) setPosition(position);
  }

  return (
    <>
      <FormField form={form} name="name" label={t('name')} autoCapitalize="words" autoFocus={autoFocus} />
      <FormField form={form} name="chainId" as={Select} label={t('chain')} options={options} />
      <FormField form={form} name="address" label={t('address')} autoCapitalize="words" />
      <Column gap="sm">
        <Row gap="md" align="flex-start">
          {COORDINATES.map((name) => (
            <FormField
              key={name}
              form={form}
              name={name}
              as={CoordinateField}
              deps={COORDINATES}
              label={t(name)}
              onPosition={setPosition}
              style={styles.half}
            />
          ))}
        </Row>
        {locate ? (
          <Button
            variant="secondary"
            icon="locate-outline"
            label={t('locate')}
            busy={locating}
            onPress={findPosition}
          />
        ) : (
          <Text variant="small" color="secondary">
            {t('positionHint')}
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
