import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Material } from '../../../domain/records';
import { useExtraction } from '../../../state/materials';

/** As text, within a label. */
export function ExtractionStatus(props: Pick<Material, 'id' | 'extractStatus'>): ReactElement {
  const { t } = useTranslation();
  const running = useExtraction();
  const shows = props.extractStatus === 'extracting' && running?.id === props.id;
  return <>{t(`materials.${props.extractStatus}`) + (shows ? ` ${running.percent}%` : '')}</>;
}
