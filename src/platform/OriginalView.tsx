import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { fileUri, originalPath } from './folders';

interface Props {
  localPath: string;
  fileType: 'pdf' | 'image';
  label: string;
}

export function OriginalView({ localPath, fileType, label }: Props): ReactElement {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<'password' | 'damaged' | 'picture'>();
  if (problem) {
    return (
      <Text role="alert" style={styles.problem}>
        {t(`materials.${problem}`)}
      </Text>
    );
  }
  const source = { uri: fileUri(originalPath(localPath)) };
  return fileType === 'pdf' ? (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        source={source}
        style={styles.fill}
        onError={error => setProblem(/Password required/.test(`${error}`) ? 'password' : 'damaged')}
      />
    </View>
  ) : (
    // Android cannot draw a very large photo unless it is shrunk while decoding.
    <Image
      alt={label}
      source={source}
      resizeMode="contain"
      resizeMethod="resize"
      onError={() => setProblem('picture')}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%' },
  problem: { padding: 24, fontSize: 16, textAlign: 'center' },
});
