import { Tabs } from 'expo-router/js-tabs';
import TabBar from '../../src/components/frame/TabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Timeline', icon: 'time' }} />
      <Tabs.Screen name="grid" options={{ title: 'Grid', icon: 'grid' }} />
      <Tabs.Screen name="map" options={{ title: 'Map', icon: 'map' }} />
      <Tabs.Screen name="categories" options={{ title: 'Categories', icon: 'pricetags' }} />
      <Tabs.Screen name="settings" options={{ title: 'Settings', icon: 'settings' }} />
    </Tabs>
  );
}
