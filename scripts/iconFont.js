import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = new URL('../src/', import.meta.url);

/** Ionicons as WOFF2, with only the icons whose name, with or without "-outline", is a string in the app's source. */
export function cutIconFont() {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith('.js'));
  const source = files.map((file) => readFileSync(new URL(file, SOURCE), 'utf8')).join('\n');
  const strings = new Set(source.match(/(?<=['"`])[a-z][\w-]*(?=['"`])/g));
  const codes = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`))
    .filter(([name]) => strings.has(name) || strings.has(name.replace(/-outline$/, '')))
    .map(([, code]) => code);
  const font = readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`));
  return subsetFont(font, String.fromCodePoint(...codes), { targetFormat: 'woff2' });
}
