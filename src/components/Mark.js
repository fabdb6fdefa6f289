import { Rect, Svg } from 'react-native-svg';
import { MARK } from '../../domain/mark';
import { colors } from '../styles/theme';

export function Mark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.radius} fill={colors.accent} />
      {MARK.shapes.map((shape) => (
        <Rect key={shape.x} {...shape} fill={colors.onAccent} />
      ))}
    </Svg>
  );
}
