import { View } from 'react-native';
import { themedStyles } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function open(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => open(route)}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="tag"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.06)',
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 7 },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
