import { router, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import { ClaimsFilter } from '@/components/expenses/ClaimsFilter';
import { ExpenseList } from '@/components/expenses/ExpenseList';
import { ExpensesSummaryCard } from '@/components/expenses/ExpensesSummaryCard';
import { TabFrame, TabScreen } from '@/components/layout/TabScreen';
import { PlanYearSwitcher } from '@/components/planYear/PlanYearSwitcher';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePlanYearParam } from '@/hooks/usePlanYearParam';
import { isUnfiled } from '@/lib/countdown';
import { selectSelectedSummary } from '@/store/selectors/planYears';

const LOG_EXPENSE_ACTION = { label: 'Log expense', onPress: () => router.navigate('/expense') };

function setIsFiltered(isFiltered) {
	router.setParams({ filter: isFiltered ? 'unfiled' : undefined });
}

export default function ExpensesScreen() {
	const { filter } = useLocalSearchParams();
	const { planYear, expenses, countdown } = useSelector(selectSelectedSummary);
	usePlanYearParam();

	const frameProps = { title: 'Expenses', accessory: <PlanYearSwitcher planYear={planYear} /> };
	if (expenses.length === 0) {
		return (
			<TabScreen {...frameProps}>
				<EmptyState
					icon="receipt-text-plus-outline"
					title={'No expenses yet.\nLog your first purchase.'}
					message="Each one lowers your money at risk."
				>
					<Button icon="plus" {...LOG_EXPENSE_ACTION} />
				</EmptyState>
			</TabScreen>
		);
	}

	const hasUnfiledClaims = countdown.unfiledTotal > 0;
	const isFiltered = hasUnfiledClaims && filter === 'unfiled';
	return (
		<TabFrame {...frameProps} addAction={LOG_EXPENSE_ACTION}>
			<ExpenseList
				expenses={isFiltered ? expenses.filter(isUnfiled) : expenses}
				deadline={countdown.deadline}
				header={
					<>
						<ExpensesSummaryCard spentTotal={countdown.spentTotal} />
						{hasUnfiledClaims && (
							<ClaimsFilter
								countdown={countdown}
								isFiltered={isFiltered}
								onChange={setIsFiltered}
							/>
						)}
					</>
				}
			/>
		</TabFrame>
	);
}
