import { PortalHost } from '@rn-primitives/portal';
import { useId, useState } from 'react';
import { View } from 'react-native';

import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { OverlayContext } from '@/context/OverlayContext';

/** Hosts one screen's dialogs and menus. A host at the root would draw beneath an iOS modal. */
export function OverlayHost({ children }) {
	const portalHostName = useId();
	const [request, setRequest] = useState(null);
	const [backdropCount, setBackdropCount] = useState(0);

	function requestChoice(dialog) {
		return new Promise((resolve) => setRequest({ ...dialog, resolve }));
	}

	async function requestConfirmation({ confirmLabel, variant = 'destructive', ...dialog }) {
		const choices = [{ value: true, label: confirmLabel, variant }];
		return (await requestChoice({ ...dialog, choices })) === true;
	}

	function finishRequest(value) {
		setRequest(null);
		request.resolve(value);
	}

	return (
		<OverlayContext
			value={{ portalHostName, setBackdropCount, requestChoice, requestConfirmation }}
		>
			<View className="flex-1">
				{/* Android has no modal view, so TalkBack must be kept off the covered screen. */}
				<View
					collapsable={false}
					className="flex-1"
					importantForAccessibility={backdropCount > 0 ? 'no-hide-descendants' : 'auto'}
				>
					{children}
				</View>
				{request && (
					<ChoiceDialog
						request={request}
						portalHostName={portalHostName}
						onChoose={finishRequest}
					/>
				)}
				<PortalHost name={portalHostName} />
			</View>
		</OverlayContext>
	);
}
