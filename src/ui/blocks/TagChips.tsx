import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Label } from '../../domain/labels';
import { useTags } from '../../state/notes';
import { useRoutes } from '../routes/params';
import { layout } from '../theme/tokens';
import { PillButton } from './PillButton';

/** Each chip opens its tag's page. */
export function TagChips({ among }: { among: (tag: Label) => boolean }): ReactElement {
  const routes = useRoutes();
  return (
    <View style={[layout.wrap, { rowGap: 0 }]}>
      {useTags()
        ?.filter(among)
        .map(({ id, name }) => (
          <PillButton key={id} text={`#${name}`} onPress={() => routes.push('Tag', { id })} />
        ))}
    </View>
  );
}
