import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import logoShapes from './logoShapes.json';

interface LogoProps {
  size: number;
}

const { canvasSize, tile, sun, rays, book } = logoShapes;

/** The app icon, hidden from screen readers. `npm run icons` draws the store icons from the same shapes. */
export function Logo({ size }: LogoProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={tile.topColor} />
            <Stop offset={1} stopColor={tile.bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={canvasSize} height={canvasSize} rx={tile.cornerRadius} fill={`url(#${gradientId})`} />
        <Path d={rays.path} fill="none" stroke={sun.color} strokeWidth={rays.width} strokeLinecap="round" />
        <Path d={sun.path} fill={sun.color} />
        <Path d={book.path} fill={book.color} />
      </Svg>
    </View>
  );
}
