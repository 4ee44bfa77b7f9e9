import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, layout, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';

/** The grey strip that names a group of rows. */
export function Band({ children }: { children: string }): ReactElement {
  return (
    <Label role="heading" size="small" tone="quiet" style={styles.band}>
      {children}
    </Label>
  );
}

interface ListRowProps extends TapProps {
  title: ReactNode;
  detail?: ReactNode;
  detailLines?: number;
  /** Beside the row. */
  note?: string;
  /** Under it. */
  footnote?: string;
  icon?: IconName;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, detailLines = 3, note, footnote, icon, ...tap } = props;
  return (
    <Tap {...tap} style={[layout.row, layout.divided, styles.row, tap.style]}>
      {icon && <Icon icon={icon} />}
      <View style={layout.fill}>
        <Label bold={Boolean(detail)}>{title}</Label>
        {Boolean(detail) && (
          <Label size="small" tone="preview" numberOfLines={detailLines}>
            {detail}
          </Label>
        )}
        {footnote !== undefined && (
          <Label size="caption" tone="quiet">
            {footnote}
          </Label>
        )}
      </View>
      {Boolean(note) && (
        <Label size="small" tone="quiet">
          {note}
        </Label>
      )}
    </Tap>
  );
}

/** Buttons beside a row and not inside it, since a button cannot hold another. */
export const RowWithActions = (props: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement => (
  <View style={{ flexDirection: 'row' }}>
    <View style={layout.fill}>{props.children}</View>
    <View style={[layout.row, layout.divided]}>{props.actions}</View>
  </View>
);

export const FactRow = (props: { name: string; value: string; testID?: string }): ReactElement => (
  <View style={[layout.row, layout.divided, styles.row]}>
    <Label style={layout.fill}>{props.name}</Label>
    <Label testID={props.testID} tone="quiet">
      {props.value}
    </Label>
  </View>
);

export function EmptyState(props: { text: string; children?: ReactNode }): ReactElement {
  return (
    <View testID="empty" style={styles.empty}>
      <Label tone="quiet" style={{ textAlign: 'center' }}>
        {props.text}
      </Label>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: color.band, paddingHorizontal: space.l, paddingVertical: space.s },
  row: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.m },
  empty: { alignItems: 'center', gap: space.m, paddingHorizontal: space.l, paddingVertical: 48 },
});
