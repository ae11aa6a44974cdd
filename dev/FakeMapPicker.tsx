import { useState, type PointerEvent } from 'react';

import { LOGO_PATHS } from '~/constants/logo';
import { useTheme } from '~/contexts/ThemeContext';
import { METERS_PER_DEGREE } from '~/domain/detection/distance';
import type { Coordinate } from '~/types/geofencing';
import type { MapPickerProps } from '~/types/platformComponents';

const DEFAULT_CENTER: Coordinate = { lat: -23.5572, lng: -46.6691 };
const MAP_COLORS = {
  light: { block: '#e9ebee', street: '#ffffff', park: '#cfe8cf', river: '#b9dcf5' },
  dark: { block: '#23262d', street: '#363a44', park: '#1f3a29', river: '#1c3850' },
};

/** A drawn map for the browser. One SVG unit is one metre, and the origin is `center`. */
export function FakeMapPicker({ pin, radiusM, accessibilityLabel, onChange }: MapPickerProps) {
  const { colorScheme, colors } = useTheme();
  const mapColors = MAP_COLORS[colorScheme];
  const [center, setCenter] = useState(pin ?? DEFAULT_CENTER);
  const extentM = Math.max(radiusM * 1.75, 350);
  const x = pin ? (pin.lng - center.lng) * METERS_PER_DEGREE : 0;
  const y = pin ? (center.lat - pin.lat) * METERS_PER_DEGREE : 0;
  if (pin && (Math.abs(x) > extentM * 2 || Math.abs(y) > extentM * 1.1)) setCenter(pin);

  function movePin(event: PointerEvent<SVGSVGElement>) {
    if (event.buttons === 0) return;
    const point = new DOMPoint(event.clientX, event.clientY).matrixTransform(
      event.currentTarget.getScreenCTM()?.inverse()
    );
    onChange({
      lat: center.lat - point.y / METERS_PER_DEGREE,
      lng: center.lng + point.x / METERS_PER_DEGREE,
    });
  }

  return (
    <svg
      role="img"
      aria-label={accessibilityLabel}
      viewBox={`${-extentM} ${-extentM} ${extentM * 2} ${extentM * 2}`}
      style={{ width: '100%', height: '100%', touchAction: 'none', cursor: 'crosshair' }}
      onPointerDown={movePin}
      onPointerMove={movePin}>
      <pattern
        id="streets"
        width={170}
        height={120}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-18)">
        <rect width={170} height={120} fill={mapColors.street} />
        <rect x={8} y={8} width={154} height={104} rx={8} fill={mapColors.block} />
      </pattern>
      <rect x={-5000} y={-5000} width={10_000} height={10_000} fill="url(#streets)" />
      <rect
        x={348}
        y={-232}
        width={324}
        height={224}
        rx={8}
        transform="rotate(-18)"
        fill={mapColors.park}
      />
      <path
        d="M-1500-2000C-200-900-700 0-380 400S-300 1500 400 2000"
        fill="none"
        stroke={mapColors.river}
        strokeWidth={56}
      />
      <path d="M-4000-900 4000 1300" stroke={mapColors.street} strokeWidth={36} />
      {pin && (
        <g transform={`translate(${x} ${y})`}>
          <circle
            r={radiusM}
            fill={colors.primary}
            fillOpacity={0.2}
            stroke={colors.primary}
            strokeWidth={2}
            vectorEffect="non-scaling-stroke"
          />
          <g transform={`scale(${extentM / 190}) translate(-50 -83)`}>
            <path
              d={LOGO_PATHS.pin}
              fill={colors.primary}
              stroke={colors.onInverse}
              strokeWidth={3}
            />
            <circle cx={50} cy={42} r={9} fill={colors.onInverse} />
          </g>
        </g>
      )}
    </svg>
  );
}
