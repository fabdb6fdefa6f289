import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from '../utils/format';
import { en } from './en';

const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows all text as text.
  interpolation: { escapeValue: false },
});

// "{{count, number}}" follows the device's region, not the language of the texts.
i18n.services.formatter.add('number', (value) => formatNumber(value));
// A limit in an error may have decimals, or come already written.
i18n.services.formatter.add('figure', (value) => (typeof value === 'number' ? formatNumber(value, 6) : value));
