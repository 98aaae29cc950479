import { useSelector } from 'react-redux';

import { AnnualLimitField } from '@/components/calculator/AnnualLimitField';
import { CalcLines } from '@/components/calculator/CalcLines';
import { ContributionCard } from '@/components/calculator/ContributionCard';
import { FillFromSpendingRow } from '@/components/calculator/FillFromSpendingRow';
import { PayPeriodsField } from '@/components/calculator/PayPeriodsField';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { calculateContribution } from '@/lib/contribution';
import { addCalendarYears } from '@/lib/dates';
import { getIrsLimits } from '@/lib/planYears';
import { selectCalculator } from '@/store/selectors/calculator';
import { selectSelectedSummary } from '@/store/selectors/planYears';

export function Calculator() {
	const { formatAmount } = useCurrencyFormatter();
	const calculator = useSelector(selectCalculator);
	const { planYear, expenses, countdown } = useSelector(selectSelectedSummary);
	const { lines, annualLimit, payPeriods } = calculator;
	const contribution = calculateContribution(calculator);

	return (
		<>
			<ContributionCard {...contribution} />
			{contribution.amountOverLimit > 0 && (
				<Notice
					tone="warning"
					message={`${formatAmount(contribution.amountOverLimit)} of your expected expenses doesn’t fit under the limit.`}
				/>
			)}
			{countdown.carryoverAmount > 0 && (
				<Notice
					icon="arrow-u-right-top"
					message={`${formatAmount(countdown.carryoverAmount)} is set to carry over. It comes on top of what you contribute.`}
				/>
			)}
			<SectionHeader title="Expected expenses" value={formatAmount(contribution.linesTotal)} />
			<CalcLines lines={lines} />
			<FillFromSpendingRow expenses={expenses} hasLines={lines.length > 0} />
			<AnnualLimitField
				annualLimit={annualLimit}
				irsLimits={getIrsLimits(addCalendarYears(planYear.planYearEnd, 1))}
			/>
			<PayPeriodsField payPeriods={payPeriods} />
		</>
	);
}
