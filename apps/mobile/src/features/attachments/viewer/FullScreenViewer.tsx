import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '../../../theme/ThemeProvider';
import type { MediaItem } from '../media/mediaSource';
import { ViewerGallery } from './ViewerGallery';

interface FullScreenViewerProps {
  items: MediaItem[];
  /** Null hides the viewer. */
  initialIndex: number | null;
  onClose: () => void;
}

export function FullScreenViewer({
  items,
  initialIndex,
  onClose,
}: FullScreenViewerProps): ReactElement | null {
  if (initialIndex === null) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeProvider preference="dark">
        {/* On Android a Modal is a separate window, outside the app's gesture handler root. */}
        <GestureHandlerRootView style={styles.root}>
          <ViewerGallery items={items} initialIndex={initialIndex} onClose={onClose} />
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: '#000000' } });
