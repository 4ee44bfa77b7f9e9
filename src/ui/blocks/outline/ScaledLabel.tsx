import type { ComponentProps, ReactElement } from 'react';
import { restoreSettings } from '../../../state/settings';
import { useSetting } from '../../../state/store';
import { Label } from '../Label';

const DEFAULT_TEXT_SIZE = restoreSettings({}).textSize;
const SIZES = { small: 14, body: 16 } as const;
const SMALLEST_SIZE = 12;

/** The text-size setting, as a multiple of its default. */
export const useTextScale = (): number => useSetting('textSize') / DEFAULT_TEXT_SIZE;

export const scaledSize = (size: keyof typeof SIZES, scale: number): number =>
  Math.max(SMALLEST_SIZE, Math.round(SIZES[size] * scale));

type ScaledLabelProps = ComponentProps<typeof Label> & { size: keyof typeof SIZES; scale: number };

/** A label that stands with Scripture, and grows with it. */
export function ScaledLabel({ size, scale, style, ...label }: ScaledLabelProps): ReactElement {
  const fontSize = scaledSize(size, scale);
  const scaled = scale !== 1 && { fontSize, lineHeight: fontSize * 1.5 };
  return <Label {...label} size={size} style={[scaled, style]} />;
}
