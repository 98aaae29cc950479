import { cx } from 'class-variance-authority';
import { useEffect } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';

/** Dims the screen behind a dialog, closes the keyboard and reports a tap outside the dialog. */
export function Backdrop({ className, onPress, children }) {
	useEffect(() => Keyboard.dismiss(), []);
	return (
		<ThemeScope accessibilityViewIsModal className={cx('absolute inset-0 bg-black/60', className)}>
			<Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={() => onPress()} />
			{children}
		</ThemeScope>
	);
}
