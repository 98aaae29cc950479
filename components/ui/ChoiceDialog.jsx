import { Content, Description, Portal, Root, Title } from '@rn-primitives/alert-dialog';
import { ScrollView, View } from 'react-native';

import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** choices: [{ value, label, variant }]. Cancelling calls onChoose(null). */
export function ChoiceDialog({ request, portalHostName, onChoose }) {
	const { title, message, choices, cancelLabel = 'Cancel' } = request;
	const cancelDialog = () => onChoose(null);
	return (
		<Root open onOpenChange={cancelDialog}>
			<Portal hostName={portalHostName}>
				<Backdrop className="justify-center px-6 py-16" onPress={cancelDialog}>
					<Content asChild>
						<View
							aria-modal
							className="shrink overflow-hidden rounded-hero border border-border bg-card"
						>
							<ScrollView contentContainerClassName="gap-2 p-5 pb-3">
								<Title asChild>
									<Text role="heading" variant="heading">
										{title}
									</Text>
								</Title>
								<Description asChild>
									<Text tone="mutedForeground" className="mb-3">
										{message}
									</Text>
								</Description>
								{choices.map(({ value, label, variant }) => (
									<Button
										key={label}
										label={label}
										variant={variant}
										onPress={() => onChoose(value)}
									/>
								))}
								<Button label={cancelLabel} variant="plain" onPress={cancelDialog} />
							</ScrollView>
						</View>
					</Content>
				</Backdrop>
			</Portal>
		</Root>
	);
}
