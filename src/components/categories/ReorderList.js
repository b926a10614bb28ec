import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useServices } from '../../hooks/useServices';
import { attempt } from '../../store/toast';
import { GUTTER, TOUCH } from '../../theme';
import { moved } from '../../utils/lists';
import Group from '../common/Group';
import Icon from '../common/Icon';
import Row from '../common/Row';

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export default function ReorderList({ categories }) {
  const services = useServices();
  const scrollRef = useAnimatedRef();
  const keep = (ordered) =>
    attempt('reorder the categories', () =>
      services.categories.reorder(ordered.map(({ id }) => id)),
    );

  function moveByAction(index, action) {
    const to = action === 'moveUp' ? index - 1 : index + 1;
    if (categories[to]) keep(moved(categories, index, to));
  }

  const renderRow = ({ item: category, index }) => (
    <View
      accessible
      role="group"
      aria-label={`${category.name}, ${index + 1} of ${categories.length}`}
      accessibilityActions={MOVES}
      onAccessibilityAction={({ nativeEvent }) => moveByAction(index, nativeEvent.actionName)}
    >
      <Group>
        <Row
          icon={category.icon}
          color={category.color}
          title={category.name}
          action={
            <Sortable.Handle>
              <View testID="drag-handle" style={styles.handle}>
                <Icon name="reorder-two" size={26} color="muted" />
              </View>
            </Sortable.Handle>
          }
        />
      </Group>
    </View>
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={8}
        data={categories}
        renderItem={renderRow}
        scrollableRef={scrollRef}
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        overDrag="vertical"
        onDragEnd={({ data }) => keep(data)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
