import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../blocks/Label';
import { markStyles } from '../../../blocks/VerseRow';
import { layout, space } from '../../../theme/tokens';

export function Legend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, { paddingHorizontal: space.l, paddingVertical: space.xs }]}>
      {(['only', 'ending'] as const).map(kind => (
        <Label key={kind} size="small" style={markStyles[kind]}>
          {t(`compare.${kind}`)}
        </Label>
      ))}
    </View>
  );
}
