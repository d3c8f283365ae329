import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PhotoItem } from '../../../domain/trips/timeline';
import type { ViewSize } from '../../../domain/trips/zoom';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useIsFileMissing } from '../use-is-file-missing';
import { PrivatePhoto } from './private-photo';
import { ZoomableView } from './zoomable-view';

interface PhotoPageProps {
  photo: PhotoItem;
  size: ViewSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function PhotoPage({ photo, size, ...zoomProps }: PhotoPageProps): ReactElement {
  const isMissing = useIsFileMissing(photo.filePath);
  if (isMissing) {
    return (
      <Column gap={12} style={[styles.missingPage, size]}>
        <Icon icon={ImageOff} size={44} />
        <Text variant="heading">File missing</Text>
      </Column>
    );
  }
  return (
    <ZoomableView size={size} {...zoomProps}>
      <PrivatePhoto filePath={photo.filePath} isFullSize />
    </ZoomableView>
  );
}

interface PhotoPagerProps {
  photos: PhotoItem[];
  index: number;
  onIndexChange: (index: number) => void;
  listRef: Ref<FlatList<PhotoItem>>;
}

/** Swipes between photos, mounting only the current one and its neighbors. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  listRef,
}: PhotoPagerProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  // The viewer's buttons can leave or delete a zoomed photo.
  if (zoomedPhotoId !== null && zoomedPhotoId !== photos[index]?.id) setZoomedPhotoId(null);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && size.width > 0 && (
        <FlatList
          // A new width invalidates the scroll offset; remounting restores it from `index`.
          key={size.width}
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={zoomedPhotoId === null}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          scrollEventThrottle={32}
          onScroll={(event) =>
            onIndexChange(Math.round(event.nativeEvent.contentOffset.x / size.width))
          }
          renderItem={({ item }) => (
            <PhotoPage
              photo={item}
              size={size}
              isZoomed={item.id === zoomedPhotoId}
              onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? item.id : null)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  missingPage: { alignItems: 'center', justifyContent: 'center' },
});
