// The props that a phone's component shares with its twin on the web.
import type { ReactElement } from 'react';
import type { StyleProp, TextInputProps, TextStyle } from 'react-native';
import type { ExtractionProblem } from '../extraction/problems';

export interface OriginalProps {
  localPath: string;
  fileType: 'pdf' | 'image';
  label: string;
  onProblem: (problem: ExtractionProblem) => void;
}

export interface WrappingLineProps {
  /** What the field shows: its text, or else its placeholder. */
  shown: string;
  style: StyleProp<TextStyle>;
  onEnter: () => void;
  children: (field: TextInputProps) => ReactElement;
}
