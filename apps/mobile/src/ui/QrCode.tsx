import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in both themes, since many scanners cannot read the reverse. */
export function QrCode({
  value,
  label,
  size = 200,
}: {
  value: string;
  label: string;
  size?: number;
}): ReactNode {
  const { modules, path } = useMemo(() => {
    const { data } = encode(value, { ecc: 'M', border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { modules: data.length, path: squares.join('') };
  }, [value]);
  return (
    <View role="img" accessible aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="#fff" />
        <Path d={path} fill="#000" />
      </Svg>
    </View>
  );
}
