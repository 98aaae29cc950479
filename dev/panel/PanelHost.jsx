import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { Button, Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { storeScenario } from '../loadFakeState';
import { DeveloperPanel } from './DeveloperPanel';

// The width from which browser.css frames the app.
const FRAMED_WINDOW_WIDTH = 900;

const styles = StyleSheet.create({
	sidebar: { position: 'fixed', top: 0, bottom: 0, left: 0, width: 240 },
	modal: { flex: 1, paddingVertical: 48, backgroundColor: 'white' },
});

function BrowserPanel({ fakeState }) {
	if (useWindowDimensions().width < FRAMED_WINDOW_WIDTH) return null;
	return (
		<View style={styles.sidebar}>
			<DeveloperPanel
				fakeState={fakeState}
				onPickScenario={(name) => window.location.assign(`/?scenario=${name}`)}
			/>
		</View>
	);
}

function registerMenuItem(callback) {
	const { registerDevMenuItems } = require('expo-dev-client');
	registerDevMenuItems([{ name: 'Spendby developer panel', callback, shouldCollapse: true }]);
}

function PhonePanel({ fakeState }) {
	const [isOpen, setIsOpen] = useState(false);
	useEffect(() => registerMenuItem(() => setIsOpen(true)), []);
	return (
		<Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
			<View style={styles.modal}>
				<DeveloperPanel
					fakeState={fakeState}
					onPickScenario={(name) => storeScenario(name).then(() => reloadAppAsync())}
				/>
				<Button title="Close" onPress={() => setIsOpen(false)} />
			</View>
		</Modal>
	);
}

/** Beside the app in a wide browser window, and in the developer menu on a phone. */
export const PanelHost = Platform.OS === 'web' ? BrowserPanel : PhonePanel;
