import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../bars/Screen';
import { Label } from '../../blocks/Label';
import { layout } from '../../theme/tokens';
import hanjaNotice from './hanjaNotice.json';

const PARAGRAPHS = ['privacy', 'creditText', 'creditLinks', 'creditFonts', 'creditHanja'] as const;
/** Hancom asks for these very words, in either language. */
const HANCOM_NOTICE =
  '본 제품은 한글과컴퓨터의 ᄒᆞᆫ글 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('library.about')}>
      <ScrollView tabIndex={0} contentContainerStyle={layout.padded}>
        {[...PARAGRAPHS.map(name => t(`library.${name}`)), HANCOM_NOTICE].map(text => (
          <Label key={text} selectable size="small">
            {text}
          </Label>
        ))}
        <Label size="caption" tone="quiet">
          {hanjaNotice}
        </Label>
      </ScrollView>
    </Screen>
  );
}
