import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../blocks/Label';
import { Tap } from '../blocks/Tap';
import { color, layout } from '../theme/tokens';

/** Switches between the views of one screen. */
export function ViewTabs<Name extends string>(props: {
  views: Record<Name, string>;
  shown: Name;
  onShow: (name: Name) => void;
}): ReactElement {
  return (
    <View role="tablist" style={[layout.row, layout.divided]}>
      {(Object.keys(props.views) as Name[]).map(name => {
        const on = name === props.shown;
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={on}
            style={[styles.tab, on && { borderColor: color.accent }]}
            onPress={() => props.onShow(name)}
          >
            <Label size="small" bold={on} tone={on ? 'primary' : 'quiet'}>
              {props.views[name]}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', borderBottomWidth: 3, borderColor: color.page },
});
