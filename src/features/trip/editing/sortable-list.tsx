import { useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { haptics } from '@/platform/haptics';
import { Icon, makeStyles, radius, size, space } from '@/ui';

interface SortableListProps {
  rows: { id: string; content: ReactNode }[];
  /** Return false to refuse the new order. */
  onReorder(orderedIds: string[]): boolean;
}

/** Loaded on demand: this is the only module that imports the gesture and animation libraries. */
export function SortableList({ rows, onReorder }: SortableListProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps the dragged order internally, so a refused drop must remount it.
  const [gridKey, resetGrid] = useReducer((key: number) => key + 1, 0);
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <Sortable.Grid
          key={gridKey}
          customHandle
          columns={1}
          data={rows}
          rowGap={space.sm}
          overDrag="vertical"
          activeItemScale={1.03}
          dragActivationDelay={0}
          dragActivationFailOffset={size.touch}
          scrollableRef={scrollRef}
          onDragStart={haptics.count}
          onDragEnd={({ indexToKey, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex && !onReorder(indexToKey)) resetGrid();
          }}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <Sortable.Handle>
                <View testID="drag-handle" style={styles.handle}>
                  <Icon name="drag-vertical" size={28} color="muted" />
                </View>
              </Sortable.Handle>
              {item.content}
            </View>
          )}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ color }) => ({
  content: { padding: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  handle: {
    width: size.touch,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
