import { View } from 'react-native';

import { openCategory } from '@/components/checklist/ChecklistCard';
import { ELIGIBILITY_STATUSES } from '@/components/checklist/eligibilityStatuses';
import { InputBox } from '@/components/form/InputBox';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { searchEligibility } from '@/lib/eligibility';

const MAX_RESULT_COUNT = 12;

export function EligibilitySearchInput({ query, onChange }) {
	return (
		<InputBox
			label="Is it eligible?"
			placeholder="Is it eligible? Try “contacts”"
			value={query}
			autoCapitalize="none"
			returnKeyType="search"
			leading={
				<View className="-mr-1 pl-3.5">
					<Icon name="magnify" tone="mutedForeground" />
				</View>
			}
			trailing={
				query !== '' && (
					<IconButton
						icon="close-circle"
						label="Clear search"
						size={20}
						onPress={() => onChange('')}
					/>
				)
			}
			onChangeText={onChange}
		/>
	);
}

export function EligibilityResults({ query }) {
	const results = searchEligibility(query).slice(0, MAX_RESULT_COUNT);
	if (results.length === 0) {
		return (
			<View>
				<EmptyState
					icon="chat-question-outline"
					title="That isn’t on our list"
					message="It may still be eligible. Ask your plan administrator before you buy."
				/>
			</View>
		);
	}
	return (
		<RowGroup>
			{results.map(({ name, status, categoryId }) => {
				const { label, icon, tone } = ELIGIBILITY_STATUSES[status];
				const category = BUILT_IN_CATEGORIES.find(({ id }) => id === categoryId);
				return (
					<Row
						key={name}
						leading={<IconTile icon={icon} tone={tone} />}
						title={name}
						detail={`${label} · ${category.name}`}
						onPress={() => openCategory(categoryId)}
					/>
				);
			})}
		</RowGroup>
	);
}
