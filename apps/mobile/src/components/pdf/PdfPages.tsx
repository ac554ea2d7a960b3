import { lazy, Suspense, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { scratchCopy } from '../../services/fileStore';
import { colors } from '../../theme';

// The native viewer is loaded only when a PDF opens.
const Viewer = lazy(() => import('react-native-pdf'));

export interface PdfPagesProps {
  bytes: Uint8Array;
  onError: () => void;
}

export function PdfPages({ bytes, onError }: PdfPagesProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const copy = scratchCopy(`${Date.now()}.pdf`, bytes);
    setUri(copy.uri);
    return () => {
      if (copy.exists) copy.delete();
    };
  }, [bytes]);
  return (
    <Suspense>{uri ? <Viewer source={{ uri }} onError={onError} style={styles.viewer} /> : null}</Suspense>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: colors.well } });
