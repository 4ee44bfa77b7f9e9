import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { fileUri, originalPath } from './folders';

interface Props {
  localPath: string;
  fileType: 'pdf' | 'image';
  label: string;
}

export function OriginalView({ localPath, fileType, label }: Props): ReactElement {
  const source = { uri: fileUri(originalPath(localPath)) };
  return fileType === 'pdf' ? (
    <View aria-label={label} style={styles.fill}>
      <Pdf source={source} style={styles.fill} />
    </View>
  ) : (
    // Android cannot draw a very large photo unless it is shrunk while decoding.
    <Image
      alt={label}
      source={source}
      resizeMode="contain"
      resizeMethod="resize"
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, width: '100%' } });
