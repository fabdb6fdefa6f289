import { useTranslation } from 'react-i18next';
import { formatDay, formatNumber } from '../../utils/format';
import { Column } from '../Column';
import { Lead } from '../Lead';
import { RowCard } from '../RowCard';
import { settingText } from './settingText';

const ICONS = {
  encoding: 'language-outline',
  sheet: 'albums-outline',
  dateOrder: 'calendar-outline',
  decimal: 'calculator-outline',
};

// A thousands mark in the answer would be as ambiguous as the question.
const READINGS = {
  dateOrder: formatDay,
  decimal: (number) => (Number.isInteger(number) ? String(number) : formatNumber(number, 3)),
};

/** One question of the table reader, other than which columns. `onAnswer` gets a part of a format. */
export function ImportQuestion({ question: { setting, choices, details }, onAnswer }) {
  const { t } = useTranslation();
  const failed = setting === 'encoding' ? details.encoding : null;
  const replace = { ...details, encoding: failed && settingText(t, setting, failed) };
  const offered = choices.filter((choice) => choice !== failed);

  return (
    <Column gap="gutter">
      <Lead
        icon={ICONS[setting]}
        title={t(`importing.questions.${setting}.title`, { replace })}
        message={t(`importing.questions.${setting}.message`, { replace })}
      />
      <Column gap="sm">
        {offered.map((choice) => {
          const name = settingText(t, setting, choice);
          const reading = READINGS[setting]?.(details.readings[choice]);
          return (
            <RowCard
              key={choice}
              title={reading ?? name}
              detail={reading && name}
              onPress={() => onAnswer({ [setting]: choice })}
            />
          );
        })}
      </Column>
    </Column>
  );
}
