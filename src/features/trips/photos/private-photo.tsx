import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services/services-context';

interface PrivatePhotoProps {
  filePath: string;
  /** Shows the whole photo at its stored resolution, for zooming. */
  isFullSize?: boolean;
}

/**
 * Fills its parent and decodes at that size. The default disk cache would keep a copy outside the
 * private directory after the photo is deleted.
 */
export function PrivatePhoto({ filePath, isFullSize = false }: PrivatePhotoProps): ReactElement {
  const { files } = useServices();
  return (
    <Image
      source={{ uri: files.getUri(filePath) }}
      accessible={false}
      accessibilityLabel=""
      cachePolicy={isFullSize ? 'none' : 'memory'}
      contentFit={isFullSize ? 'contain' : 'cover'}
      allowDownscaling={!isFullSize}
      enforceEarlyResizing={!isFullSize}
      recyclingKey={filePath}
      style={StyleSheet.absoluteFill}
    />
  );
}
