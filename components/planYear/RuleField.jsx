import { useState } from 'react';
import { View } from 'react-native';

import { ControlledField } from '@/components/form/ControlledField';
import { RuleHelpSheet } from '@/components/planYear/RuleHelpSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DetailText } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

const RULE_LABEL = 'Does your plan have a grace period or carryover?';

const RULE_OPTIONS = [
	{ value: 'grace', label: 'Grace period' },
	{ value: 'carryover', label: 'Carryover' },
	{ value: 'none', label: 'Neither' },
];

const RULE_HINTS = {
	grace: 'You get extra time to spend.',
	carryover: 'Some money moves to next year.',
	none: 'Unspent money is lost at year end.',
};

export function RuleField({ control }) {
	const [isHelpOpen, setIsHelpOpen] = useState(false);
	return (
		<ControlledField
			control={control}
			name="ruleType"
			label={RULE_LABEL}
			renderInput={({ value, onChange }) => (
				<View className="-mb-3">
					<SegmentedControl
						label={RULE_LABEL}
						options={RULE_OPTIONS}
						value={value}
						onChange={onChange}
					/>
					<View className="flex-row items-center gap-1.5 px-1">
						<DetailText className="shrink">{RULE_HINTS[value]}</DetailText>
						<TextButton label="Not sure?" onPress={() => setIsHelpOpen(true)} />
					</View>
					{isHelpOpen && <RuleHelpSheet onClose={() => setIsHelpOpen(false)} />}
				</View>
			)}
		/>
	);
}
