import type { ReactElement } from 'react';
import type { Side } from '../../../../domain/panes';
import { Icon } from '../../../blocks/Icon';
import { Label } from '../../../blocks/Label';
import { Tap } from '../../../blocks/Tap';
import { useRoutes } from '../../../routes/params';
import { layout, space } from '../../../theme/tokens';

interface PickerButtonProps {
  side: Side;
  step: 'book' | 'chapter';
  text: string;
  slim?: boolean;
}

export function PickerButton({ side, step, text, slim }: PickerButtonProps): ReactElement {
  const routes = useRoutes();
  return (
    <Tap
      testID={`pick-${step}-${side}`}
      style={[layout.row, { paddingLeft: space.s, flexShrink: step === 'book' ? 1 : 0 }]}
      onPress={() => routes.navigate('Picker', { side, step })}
    >
      <Label size={slim ? 'body' : 'title'} bold numberOfLines={1} style={{ flexShrink: 1 }}>
        {text}
      </Label>
      <Icon icon="menu-down" size={20} />
    </Tap>
  );
}
