import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { logoColors } from '../theme/colors';

const PAGES = [
  { width: 340, height: 564, angle: -23, color: logoColors.backPage },
  { width: 360, height: 530, angle: -8, color: logoColors.middlePage },
  { width: 380, height: 496, angle: 7, color: logoColors.frontPage },
];
const PAGE_RADIUS = 44;

/** The app icon of assets/icon.svg, with rounded corners. */
export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={230} fill={logoColors.background} />
        <G transform="translate(436 762)" stroke={logoColors.background}>
          {PAGES.map(({ width, height, angle, color }) => (
            <Rect
              key={angle}
              x={-PAGE_RADIUS}
              y={PAGE_RADIUS - height}
              width={width}
              height={height}
              rx={PAGE_RADIUS}
              fill={color}
              strokeWidth={14}
              transform={`rotate(${angle})`}
            />
          ))}
          <Path
            d="M44-338h204M44-254h204M44-170h116"
            strokeWidth={32}
            strokeLinecap="round"
            transform="rotate(7)"
          />
        </G>
      </Svg>
    </View>
  );
}
