import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { DetailText } from '@/components/ui/Text';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useToday } from '@/hooks/useToday';
import { describeAtRisk, describeDaysLeft, describePlanYearEnd } from '@/lib/countdownText';
import { selectPlanYears, selectSummaries } from '@/store/selectors/planYears';
import { planYearSelected } from '@/store/slices/session';

export function PlanYearSheet(sheetProps) {
	const today = useToday();
	const { currencyCode, formatAmount } = useCurrencyFormatter();
	const options = useSelector(selectSummaries).map(({ planYear, countdown }) => ({
		value: planYear.id,
		label: describePlanYearEnd(planYear, today),
		detail: [
			describeDaysLeft(countdown),
			describeAtRisk(countdown, currencyCode),
			countdown.unfiledTotal > 0 && `${formatAmount(countdown.unfiledTotal)} to claim`,
		]
			.filter(Boolean)
			.join(' · '),
	}));
	return <OptionSheet title="Plan year" options={options} {...sheetProps} />;
}

/** Switches between plan years. With only one, it is a plain label if showsOnlyYear, else nothing. */
export function PlanYearSwitcher({ planYear, showsOnlyYear = false }) {
	const dispatch = useDispatch();
	const today = useToday();
	const hasManyYears = useSelector((state) => selectPlanYears(state).length > 1);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const label = describePlanYearEnd(planYear, today);

	if (!hasManyYears) return showsOnlyYear ? <DetailText>{label}</DetailText> : null;
	return (
		<>
			<Chip
				label={label}
				icon="unfold-more-horizontal"
				aria-label={`${label}. Switch plan year`}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && (
				<PlanYearSheet
					value={planYear.id}
					onChange={(planYearId) => dispatch(planYearSelected(planYearId))}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
