import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rangesOverlap, versePassage } from '../../../domain/bible/passage';
import type { Point } from '../../../domain/outline/points';
import { otherSide, type Side } from '../../../domain/panes';
import type { LinkedNote } from '../../../state/reader/useReading';
import { useOpenPassage, useRoutes } from '../../routes/params';
import { MenuSheet } from '../../sheets/Sheet';
import { layout } from '../../theme/tokens';
import { Icon } from '../Icon';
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
        ...links.map(({ id, title }) => ({
          icon: 'note-text-outline' as const,
          title,
          onPress: () => routes.navigate('Reflection', { id }),
        })),
      ]}
    />
  );
}

/** Counts a section's reflections, and opens them or the section in the other pane. */
export function SectionButton({ section, side, links }: SectionButtonProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const notes = uniqBy(
    links.filter(link => rangesOverlap(link, section)),
    'id',
  );
  return (
    <>
      <Tap
        aria-label={t('outlines.sectionMenu', { heading: section.heading, total: notes.length })}
        style={layout.row}
        onPress={() => setOpen(true)}
      >
        <Icon
          icon={notes.length ? 'note-text-outline' : 'dots-vertical'}
          size={18}
          tone="primary"
        />
        {notes.length > 0 && (
          <Label size="small" tone="primary">
            {notes.length}
          </Label>
        )}
      </Tap>
      {open && (
        <SectionMenu section={section} side={side} links={notes} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
