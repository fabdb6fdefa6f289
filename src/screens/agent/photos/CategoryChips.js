import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

export function CategoryChips({ categories, chosenId, onChoose }) {
  const { t } = useTranslation();
  // The one that the agent came for stands first, so that it is never off the edge of a phone.
  const [firstId] = useState(chosenId);
  const ordered = [...categories].sort((a, b) => (b.id === firstId) - (a.id === firstId));
  return (
    <ChipRow>
      {ordered.map(({ id, name, photos }) => (
        <Chip
          key={id}
          label={t('camera.chip', { name, count: photos.length })}
          chosen={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </ChipRow>
  );
}
