import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';

/** The platform's own picker. It is driven by position, because in a browser it turns every value into text. */
export function OptionPicker({ label, options, value, onChange, ...props }) {
  const { t } = useTranslation();
  const position = options.findIndex((option) => option.value === value);
  return (
    <Picker
      // On phones the picker passes no aria-label on.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(position)}
      onValueChange={(chosen) => options[chosen] && onChange(options[chosen].value)}
      {...props}
    >
      {position < 0 && <Picker.Item label={t('choice.placeholder')} value="-1" />}
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}
