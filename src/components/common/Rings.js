import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';

// A trunk grows more on its sunny side, so the rings drift from the heart.
const RINGS = [
  { cx: 47.6, cy: 48.4, r: 12, opacity: 1 },
  { cx: 48, cy: 48.7, r: 19, opacity: 0.8 },
  { cx: 48.6, cy: 49.1, r: 27.5, opacity: 0.6 },
  { cx: 49.3, cy: 49.5, r: 37.5, opacity: 0.4 },
  { cx: 50, cy: 50, r: 49, opacity: 0.22 },
];

export default function Rings({ size }) {
  const paint = useColors().accent;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={47.5} cy={48.4} r={5.5} fill={paint} />
      {RINGS.map((ring) => (
        <Circle key={ring.r} {...ring} fill="none" stroke={paint} strokeWidth={1.2} />
      ))}
    </Svg>
  );
}
