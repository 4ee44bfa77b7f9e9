import type { ReactElement } from 'react';
import { Button, type ButtonProps } from 'react-native-paper';
import { TOUCH_TARGET } from '../theme/tokens';
import { Label } from './Label';

/** A worded button, at a thumb's size. */
export const Action = (props: ButtonProps): ReactElement => (
  <Button contentStyle={{ minHeight: TOUCH_TARGET }} {...props} />
);

/** What is wrong, beside the field that it concerns. */
export const Problem = ({ text }: { text: string | undefined | false }): ReactElement | null =>
  text ? (
    <Label role="alert" size="small" tone="danger">
      {text}
    </Label>
  ) : null;
