import { useLocalSearchParams } from 'expo-router';

import { CalcLineSheet } from '@/components/calculator/CalcLineSheet';
import { LimitReachedSheet, MissingRecordSheet } from '@/components/layout/MessageSheet';
import { ProSheetGate } from '@/components/pro/ProSheetGate';
import { MAX_CALC_LINE_COUNT } from '@/constants/limits';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectCalculator } from '@/store/selectors/calculator';

export default function CalcLineScreen() {
	const { id } = useLocalSearchParams();
	const { lines } = useInitialSelector(selectCalculator);
	const line = lines.find((storedLine) => storedLine.id === id) ?? null;

	if (id && !line) return <MissingRecordSheet recordName="expense" />;
	if (!line && lines.length >= MAX_CALC_LINE_COUNT) {
		return <LimitReachedSheet limit={MAX_CALC_LINE_COUNT} recordsName="expected expenses" />;
	}
	return (
		<ProSheetGate feature="calculator">
			<CalcLineSheet line={line} />
		</ProSheetGate>
	);
}
