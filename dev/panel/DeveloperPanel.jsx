import { useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { FAKE_OPTIONS } from '../fakes/fakeState';
import { SCENARIOS } from '../scenarios/scenarios';

const styles = StyleSheet.create({
	panel: { backgroundColor: 'white' },
	content: { padding: 14, gap: 12 },
	heading: { fontSize: 12, fontWeight: '700', marginBottom: 6 },
	options: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
	option: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 5, backgroundColor: '#E9EAEF' },
	selectedOption: { backgroundColor: '#9FE3D9' },
	optionText: { fontSize: 12 },
});

function OptionGroup({ title, options, selectedOption, onPick }) {
	return (
		<View>
			<Text style={styles.heading}>{title}</Text>
			<View style={styles.options}>
				{options.map((option) => (
					<Pressable
						key={option}
						role="button"
						aria-label={`${title}: ${option}`}
						style={[styles.option, option === selectedOption && styles.selectedOption]}
						onPress={() => onPick(option)}
					>
						<Text style={styles.optionText}>{option}</Text>
					</Pressable>
				))}
			</View>
		</View>
	);
}

export function DeveloperPanel({ fakeState, onPickScenario }) {
	const values = useSyncExternalStore(fakeState.subscribe, fakeState.get);
	return (
		<ScrollView style={styles.panel} contentContainerStyle={styles.content}>
			<OptionGroup title="scenario" options={Object.keys(SCENARIOS)} onPick={onPickScenario} />
			{Object.entries(FAKE_OPTIONS).map(([name, options]) => (
				<OptionGroup
					key={name}
					title={name}
					options={options}
					selectedOption={values[name]}
					onPick={(option) => fakeState.set({ [name]: option })}
				/>
			))}
		</ScrollView>
	);
}
