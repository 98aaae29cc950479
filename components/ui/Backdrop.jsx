import { cx } from 'class-variance-authority';
import { useEffect } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { useOverlay } from '@/context/OverlayContext';

/** Dims the screen behind a dialog, closes the keyboard and reports a tap outside the dialog. */
export function Backdrop({ className, onPress, children }) {
	const { setBackdropCount } = useOverlay();

	useEffect(() => {
		Keyboard.dismiss();
		setBackdropCount((count) => count + 1);
		return () => setBackdropCount((count) => count - 1);
	}, [setBackdropCount]);

	return (
		<ThemeScope accessibilityViewIsModal className={cx('absolute inset-0 bg-black/60', className)}>
			<Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={() => onPress()} />
			{children}
		</ThemeScope>
	);
}
