import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ChecklistCard } from '@/components/checklist/ChecklistCard';
import {
	EligibilityResults,
	EligibilitySearchInput,
} from '@/components/checklist/EligibilitySearch';
import { TabScreen } from '@/components/layout/TabScreen';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { DetailText } from '@/components/ui/Text';
import { selectCategories } from '@/store/selectors/categories';

const ADD_CATEGORY_ACTION = {
	label: 'Add category',
	onPress: () => router.navigate('/custom-category'),
};

export default function ChecklistScreen() {
	const categories = useSelector(selectCategories);
	const [query, setQuery] = useState('');
	const isSearching = query.trim() !== '';
	const countCategories = (state) =>
		categories.filter((category) => category.state === state).length;

	return (
		<TabScreen
			title="Checklist"
			accessory={
				<DetailText>{`${countCategories('planned')} planned · ${countCategories('done')} done`}</DetailText>
			}
			addAction={isSearching ? undefined : ADD_CATEGORY_ACTION}
		>
			<EligibilitySearchInput query={query} onChange={setQuery} />
			{isSearching ? (
				<EligibilityResults query={query} />
			) : (
				categories.map((category) => <ChecklistCard key={category.id} category={category} />)
			)}
			<Disclaimer />
		</TabScreen>
	);
}
