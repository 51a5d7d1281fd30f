import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton, Photo, Text } from '@/components/ui';
import { radius, ratio, space, themedStyles } from '@/theme';

/** A listing's photos, one at a time: by swipe, or by the arrows for a mouse or a screen reader. */
export function Gallery({ urls }: { urls: string[] }) {
  const styles = useStyles();
  const list = useRef<FlatList<string>>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const step = (by: number) =>
    list.current?.scrollToIndex({ index: (shown + by + urls.length) % urls.length });

  if (urls.length === 0) return <Photo url={null} style={styles.none} />;
  return (
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
    >
      {width > 0 && (
        <FlatList
          ref={list}
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={urls}
          initialNumToRender={2}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <Photo
              url={item}
              label={`Photo ${index + 1} of ${urls.length}`}
              style={[styles.photo, { width }]}
            />
          )}
        />
      )}
      {urls.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            tone="onScrim"
            size={space.lg}
            onPress={() => step(-1)}
          />
          <Text variant="tag" tone="onScrim">
            {shown + 1} / {urls.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            tone="onScrim"
            size={space.lg}
            onPress={() => step(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  gallery: { aspectRatio: ratio.photo, overflow: 'hidden', borderRadius: radius.card },
  photo: { aspectRatio: ratio.photo, borderRadius: 0 },
  none: { height: 3 * space.huge, borderRadius: radius.card },
  controls: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
