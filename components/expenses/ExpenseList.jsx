import { FlatList, View } from 'react-native';

import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useToday } from '@/hooks/useToday';
import { formatDate, getYear } from '@/lib/dates';
import { groupExpensesByMonth } from '@/lib/expenses';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: ADD_BUTTON_CLEARANCE };
// In screen heights.
const RENDER_WINDOW_SIZE = 5;

function MonthHeader({ month, total }) {
	const { formatAmount } = useCurrencyFormatter();
	const isThisYear = getYear(month) === getYear(useToday());
	return (
		<View className="pb-2.5 pt-3">
			<SectionHeader
				title={formatDate(month, isThisYear ? 'month' : 'monthYear')}
				value={formatAmount(total)}
			/>
		</View>
	);
}

function listItems(expenses) {
	return groupExpensesByMonth(expenses).flatMap((group) => [
		{ key: group.month, month: group.month, total: group.total },
		...group.expenses.map((expense, index) => ({
			key: expense.id,
			expense,
			isFirst: index === 0,
			isLast: index === group.expenses.length - 1,
		})),
	]);
}

export function ExpenseList({ expenses, deadline, header }) {
	function renderItem({ item: { expense, month, total, isFirst, isLast } }) {
		if (!expense) return <MonthHeader month={month} total={total} />;
		return (
			<ExpenseRow
				expense={expense}
				isLate={expense.date > deadline}
				isFirst={isFirst}
				isLast={isLast}
			/>
		);
	}

	return (
		<FlatList
			data={listItems(expenses)}
			renderItem={renderItem}
			ListHeaderComponent={header}
			contentContainerStyle={CONTENT_STYLE}
			windowSize={RENDER_WINDOW_SIZE}
		/>
	);
}
