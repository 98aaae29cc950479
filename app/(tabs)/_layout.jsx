import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/shell/TabBar';
import { useLaunchNavigation } from '@/hooks/useLaunchNavigation';

export default function TabsLayout() {
	useLaunchNavigation();
	return (
		<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{TABS.map(({ name }) => (
				<Tabs.Screen key={name} name={name} />
			))}
		</Tabs>
	);
}
