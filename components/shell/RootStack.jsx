import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { AfterFirstPaint } from '@/components/shell/AfterFirstPaint';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { ToastOutlet } from '@/components/shell/ToastOutlet';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useLaunchNavigation } from '@/hooks/useLaunchNavigation';
import { selectHasPlanYear } from '@/store/selectors/planYears';

const PUSHED_ROUTES = ['reminders', 'calculator', 'widgets'];
const SHEET_ROUTES = [
	'plan-year',
	'add-plan-year',
	'match-account',
	'expense',
	'step',
	'category',
	'custom-category',
	'calculator-line',
	'paywall',
];

function renderScreenLayout({ children }) {
	return (
		<OverlayHost>
			{children}
			<ToastOutlet />
		</OverlayHost>
	);
}

function AppLifecycle() {
	useAppLifecycle();
	return null;
}

function LaunchNavigation() {
	useLaunchNavigation();
	return null;
}

export function RootStack() {
	const hasPlanYear = useSelector(selectHasPlanYear);

	return (
		<>
			<Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
				<Stack.Protected guard={hasPlanYear}>
					<Stack.Screen name="(tabs)" />
					{PUSHED_ROUTES.map((name) => (
						<Stack.Screen key={name} name={name} />
					))}
					{SHEET_ROUTES.map((name) => (
						<Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
					))}
					<Stack.Screen name="receipt" options={{ presentation: 'fullScreenModal' }} />
				</Stack.Protected>
				<Stack.Protected guard={!hasPlanYear}>
					<Stack.Screen name="welcome" />
				</Stack.Protected>
			</Stack>
			<AfterFirstPaint>
				<AppLifecycle />
				{hasPlanYear && <LaunchNavigation />}
			</AfterFirstPaint>
		</>
	);
}
