import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rangesOverlap, versePassage } from '../../../domain/bible/passage';
import type { Point } from '../../../domain/outline/points';
import { otherSide, type Side } from '../../../domain/panes';
import type { LinkedNote } from '../../../state/reader/useReading';
import { useOpenPassage, useRoutes } from '../../routes/params';
import { MenuSheet } from '../../sheets/Sheet';
import { layout, space } from '../../theme/tokens';
import { Icon, KIND_ICONS, type IconName } from '../Icon';
import { Label } from '../Label';
import { Tap } from '../Tap';

interface SectionButtonProps {
  section: Point;
  side: Side;
  links: readonly LinkedNote[];
}

function SectionMenu({
  section,
  side,
  links,
  onClose,
}: SectionButtonProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [openPassage, routes] = [useOpenPassage(), useRoutes()];
  return (
    <MenuSheet
      title={section.heading}
      onClose={onClose}
      items={[
        {
          icon: 'compare-horizontal',
          title: t('outlines.openInCompare'),
          onPress: () => openPassage(versePassage(section.start, section.end), otherSide(side)),
        },
        ...links.map(({ kind, id, title, offset }) => ({
          icon: KIND_ICONS[kind],
          title,
          onPress: () =>
            kind === 'reflection'
              ? routes.navigate('Reflection', { id })
              : routes.navigate('Material', {
                  id,
                  at: offset === null ? undefined : { start: offset },
                }),
        })),
      ]}
    />
  );
}

function Count({ icon, total }: { icon: IconName; total: number }): ReactElement | null {
  if (total === 0) return null;
  return (
    <>
      <Icon icon={icon} size={18} tone="primary" />
      <Label size="small" tone="primary" style={{ marginRight: space.xs }}>
        {total}
      </Label>
    </>
  );
}

/** Counts a section's reflections and materials, and opens them or the section in the other pane. */
export function SectionButton({ section, side, links }: SectionButtonProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const linked = uniqBy(
    links.filter(link => rangesOverlap(link, section)),
    'id',
  );
  const { reflection = 0, material = 0 } = countBy(linked, 'kind');
  return (
    <>
      <Tap
        aria-label={t('outlines.sectionMenu', { heading: section.heading, reflection, material })}
        style={[layout.row, { paddingLeft: space.xs }]}
        onPress={() => setOpen(true)}
      >
        {linked.length === 0 && <Icon icon="dots-vertical" size={18} tone="primary" />}
        <Count icon={KIND_ICONS.reflection} total={reflection} />
        <Count icon={KIND_ICONS.material} total={material} />
      </Tap>
      {open && (
        <SectionMenu section={section} side={side} links={linked} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
