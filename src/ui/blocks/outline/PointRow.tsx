import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { NumberedPoint } from '../../../domain/outline/points';
import { layout, space } from '../../theme/tokens';
import { Tap } from '../Tap';
import { ScaledLabel } from './ScaledLabel';

interface PointRowProps {
  point: NumberedPoint;
  range: string;
  /** Shown beneath a section of the book: lighter, and without its number. */
  minor?: boolean;
  scale?: number;
  onPress?: () => void;
  children?: ReactNode;
}

export function PointRow(props: PointRowProps): ReactElement {
  const { point, range, minor, scale = 1, onPress, children } = props;
  const main = point.level === 0 && !minor;
  const Row = onPress ? Tap : View;
  return (
    <View style={[layout.row, { paddingLeft: space.m + point.level * space.l }]}>
      <Row onPress={onPress} style={[layout.row, layout.fill, { gap: 6 }]}>
        {!minor && (
          <ScaledLabel scale={scale} size={main ? 'body' : 'small'} tone="primary" bold>
            {point.label}
          </ScaledLabel>
        )}
        <ScaledLabel
          scale={scale}
          size={main ? 'body' : 'small'}
          tone={minor ? 'preview' : 'text'}
          bold={main}
          style={layout.fill}
        >
          {point.heading}
        </ScaledLabel>
        <ScaledLabel scale={scale} size="small" tone="quiet">
          {range}
        </ScaledLabel>
      </Row>
      {children ?? <View style={{ width: space.m }} />}
    </View>
  );
}
