import Svg, { G, Path } from 'react-native-svg';

const PETAL_PATH = 'M0 0C-24-24-24-62 0-92C24-62 24-24 0 0Z';
const PETALS = [
  { angle: -70, scale: 0.88 },
  { angle: 70, scale: 0.88 },
  { angle: -35, scale: 0.9 },
  { angle: 35, scale: 0.9 },
  { angle: 0, scale: 1 },
];

/** The app's mark: five petals that meet at the bottom centre. */
export default function Lotus({ width, color, strokeWidth = 2 }) {
  return (
    <Svg width={width} height={(width * 100) / 164} viewBox="-82 -96 164 100">
      <G fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinejoin="round">
        {PETALS.map(({ angle, scale }) => (
          <Path key={angle} d={PETAL_PATH} transform={`rotate(${angle}) scale(${scale})`} />
        ))}
      </G>
    </Svg>
  );
}
