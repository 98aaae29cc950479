import { router } from 'expo-router';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { Button } from '@/components/ui/Button';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ThemeProvider } from '@/context/ThemeContext';

/** Replaces the root layout, so it uses no store and provides its own theme. */
export function RenderErrorScreen({ retry }) {
	async function openDashboard() {
		await retry();
		router.replace('/');
	}

	return (
		<ThemeProvider appearance="system">
			<ThemeScope className="flex-1">
				<MessageScreen
					icon="bandage"
					title="Something went wrong"
					message="That screen couldn’t be shown. Everything you saved is safe."
				>
					<Button label="Back to Spendby" onPress={openDashboard} />
				</MessageScreen>
			</ThemeScope>
		</ThemeProvider>
	);
}
