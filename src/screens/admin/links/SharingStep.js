import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Option } from '../../../components/Option';
import { Text } from '../../../components/Text';
import { toggled } from '../../../utils/toggled';
import { Sight } from './Sight';

export function SharingStep({ form: { control }, choices: { categories } }) {
  const { t } = useTranslation();
  const { field: shared } = useController({ control, name: 'categoryIds' });
  const { field: images } = useController({ control, name: 'sharesImages' });
  const { field: stock } = useController({ control, name: 'sharesStock' });
  const sharedNames = categories.filter(({ id }) => shared.value.includes(id)).map(({ name }) => name);

  return (
    <>
      <Card role="group" aria-label={t('links.sharing.categories')}>
        <Column>
          <Text variant="row">{t('links.sharing.categories')}</Text>
          <Text variant="small" color="secondary">
            {t(categories.length > 0 ? 'links.sharing.categoriesNote' : 'links.sharing.noCategories')}
          </Text>
          {categories.map(({ id, name }) => (
            <Option
              key={id}
              label={name}
              value={shared.value.includes(id)}
              onChange={() => shared.onChange(toggled(shared.value, id))}
            />
          ))}
        </Column>
      </Card>
      <Card>
        <Column>
          {Object.entries({ images, stock }).map(([key, { value, onChange }]) => (
            <Option
              key={key}
              label={t(`links.sharing.${key}`)}
              detail={t(`links.sharing.${key}Detail`)}
              value={value}
              onChange={onChange}
            />
          ))}
        </Column>
      </Card>
      <Sight
        side="distributor"
        sharing={{ categories: sharedNames, sharesImages: images.value, sharesStock: stock.value }}
      />
    </>
  );
}
