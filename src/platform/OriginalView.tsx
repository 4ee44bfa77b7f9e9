import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { fileUri, originalPath } from './folders';
import type { OriginalProps } from './viewProps';

export function OriginalView({
  localPath,
  fileType,
  label,
  onProblem,
}: OriginalProps): ReactElement {
  const source = { uri: fileUri(originalPath(localPath)) };
  return fileType === 'pdf' ? (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        source={source}
        style={styles.fill}
        onError={error => onProblem(/Password required/.test(`${error}`) ? 'password' : 'damaged')}
      />
    </View>
  ) : (
    // Android cannot draw a very large photo unless it is shrunk while decoding.
    <Image
      alt={label}
      source={source}
      resizeMode="contain"
      resizeMethod="resize"
      onError={() => onProblem('picture')}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%' },
});
