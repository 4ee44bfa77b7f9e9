import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { color } from '../theme/tokens';
import { Tap, type TapProps } from './Tap';

export type IconName = MaterialDesignIconsIconName;

export const KIND_ICONS = {
  reflection: 'note-text-outline',
  summary: 'text-box-outline',
  material: 'paperclip',
} as const;

interface IconProps {
  icon: IconName;
  size?: number;
  tone?: keyof typeof color;
}

export const Icon = memo(function Icon({
  icon,
  size = 24,
  tone = 'text',
}: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={icon} size={size} color={color[tone]} />;
});

type IconButtonProps = IconProps & TapProps & { label: string };

export function IconButton({ icon, size, tone, label, ...tap }: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} {...tap} style={[{ alignItems: 'center' }, tap.style]}>
      <Icon icon={icon} size={size} tone={tone} />
    </Tap>
  );
}
