import { useNavigation, useRouter } from 'expo-router';

/** Returns closeScreen(), which opens the Dashboard when a link left no screen to go back to. */
export function useCloseScreen() {
	const router = useRouter();
	const navigation = useNavigation();
	return function closeScreen() {
		// The second tap of a double tap must not close the screen underneath.
		if (!navigation.isFocused()) return;
		if (router.canGoBack()) router.back();
		else router.replace('/');
	};
}
