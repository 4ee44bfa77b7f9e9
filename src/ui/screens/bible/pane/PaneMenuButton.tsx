import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Side } from '../../../../domain/panes';
import { IconButton } from '../../../blocks/Icon';
import { MenuSheet } from '../../../sheets/Sheet';
import { usePaneMenu } from './usePaneMenu';

const PaneMenu = ({ side, onClose }: { side: Side; onClose: () => void }): ReactElement => (
  <MenuSheet {...usePaneMenu(side)} onClose={onClose} />
);

export function PaneMenuButton({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={t('reader.menu')} onPress={() => setOpen(true)} />
      {open && <PaneMenu side={side} onClose={() => setOpen(false)} />}
    </>
  );
}
