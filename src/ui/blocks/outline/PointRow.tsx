import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { NumberedPoint } from '../../../domain/outline/points';
import { layout, space } from '../../theme/tokens';
import { Label } from '../Label';
import { Tap } from '../Tap';

interface PointRowProps {
  point: NumberedPoint;
  range: string;
  /** Shown beneath a section of the book: lighter, and without its number. */
  minor?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function PointRow({ point, range, minor, onPress, children }: PointRowProps): ReactElement {
  const main = point.level === 0 && !minor;
  const Row = onPress ? Tap : View;
  return (
    <View style={[layout.row, { paddingLeft: space.m + point.level * space.l }]}>
      <Row onPress={onPress} style={[layout.row, layout.fill, { gap: 6 }]}>
        {!minor && (
          <Label size={main ? 'body' : 'small'} tone="primary" bold>
            {point.label}
          </Label>
        )}
        <Label size={main ? 'body' : 'small'} bold={main} style={layout.fill}>
          {point.heading}
        </Label>
        <Label size="small" tone="quiet">
          {range}
        </Label>
      </Row>
      {children ?? <View style={{ width: space.m }} />}
    </View>
  );
}
