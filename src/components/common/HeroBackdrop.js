import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';

const RING_RADII = [12, 25, 39, 54, 71, 89, 108];
const SIZE = 240;
const DRIFT = 0.05;

/** The plum gradient with rings, behind its parent's content. The heart is at `right`, `top`. */
export default function HeroBackdrop({ right, top }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      locations={[0.15, 1]}
      start={{ x: 0, y: 0.4 }}
      end={{ x: 1, y: 0.6 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        style={{ position: 'absolute', right: right - SIZE / 2, top: top - SIZE / 2 }}
        aria-hidden
      >
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={SIZE / 2 + radius * DRIFT}
            cy={SIZE / 2}
            r={radius}
            fill="none"
            stroke={colors.onDark}
            opacity={0.17}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
