import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Select } from '../../src/components/Select';
import { Toast } from '../../src/components/Toast';
import '../../src/locales';

test('a choice can be found by its label', () => {
  render(<Select chip label="Chain" options={[{ value: 1, label: 'Spar' }]} value={1} onChange={() => {}} />);
  expect(screen.getByLabelText(/^Chain/)).toBeVisible();
});

test('a toast is spoken once', () => {
  render(<Toast message="Saved" onDone={() => {}} />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(Platform.OS === 'ios' ? [['Saved']] : []);
  expect(screen.UNSAFE_getByProps({ 'aria-live': 'polite' })).toBeDefined();
});
