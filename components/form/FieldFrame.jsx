import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { DetailText, Text } from '@/components/ui/Text';

function FieldError({ message }) {
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
	return (
		<View className="flex-row gap-1.5 px-1">
			<Icon name="alert-circle-outline" size={18} tone="destructive" />
			<Text role="alert" variant="detail" tone="destructive" className="flex-1">
				{message}
			</Text>
		</View>
	);
}

/** A field's label, input, and its error or hint. `action` sits at the end of the label's line. */
export function FieldFrame({ ref, label, action, hint, errorMessage, children }) {
	return (
		<View ref={ref} collapsable={false} className="gap-1.5">
			{Boolean(label) && (
				<View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
					<Text variant="detailLabel" className="max-w-full">
						{label}
					</Text>
					{action}
				</View>
			)}
			{children}
			{Boolean(errorMessage) && <FieldError message={errorMessage} />}
			{!errorMessage && Boolean(hint) && <DetailText className="px-1">{hint}</DetailText>}
		</View>
	);
}
