import { useTranslation } from 'react-i18next';
import { ROLES_BY_KIND } from '../../../../domain/permissions';
import { RadioList } from '../../../components/RadioList';

/** The roles of a `kind` of organisation, to tick. The `fixed` one cannot be changed. */
export function RoleChoices({ kind, fixed, value, onChange, error }) {
  const { t } = useTranslation();
  const options = ROLES_BY_KIND[kind].map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    detail: t(`users.roles.${role}`),
    disabled: role === fixed,
  }));
  return (
    <RadioList
      many
      label={t('users.roles.label')}
      hint={t('users.roles.hint')}
      {...{ options, value, onChange, error }}
    />
  );
}
