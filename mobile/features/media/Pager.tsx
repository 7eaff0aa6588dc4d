import type { Size } from '@marram/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

interface PagerProps<Item> {
  items: Item[];
  size: Size;
  index: number;
  isSwipeEnabled?: boolean;
  renderPage: (item: Item, index: number) => ReactNode;
  onIndexChange: (index: number) => void;
}

/** Pages that swipe sideways. It scrolls to `index` when the caller changes that. */
export function Pager<Item>({
  items,
  size,
  index,
  isSwipeEnabled = true,
  renderPage,
  onIndexChange,
}: PagerProps<Item>) {
  const { width, height } = size;
  const listRef = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(index);
  const offsetRef = useRef(initialIndex * width);

  useEffect(() => {
    if (Math.round(offsetRef.current / width) === index) return;
    offsetRef.current = index * width;
    listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false });
  }, [index, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const previousIndex = Math.round(offsetRef.current / width);
    const maxOffset = (items.length - 1) * width;
    offsetRef.current = Math.min(Math.max(0, nativeEvent.contentOffset.x), maxOffset);
    const visibleIndex = Math.round(offsetRef.current / width);
    if (visibleIndex !== previousIndex) onIndexChange(visibleIndex);
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={(page) => (
        <View style={{ width, height }}>{renderPage(page.item, page.index)}</View>
      )}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: itemIndex * width,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={isSwipeEnabled && items.length > 1}
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
    />
  );
}
