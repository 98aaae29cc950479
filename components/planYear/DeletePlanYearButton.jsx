import { useSelector } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { useOverlay } from '@/context/OverlayContext';
import { useOfferEventRemoval } from '@/hooks/useOfferEventRemoval';
import { describePlanYear } from '@/lib/countdownText';
import { formatCount } from '@/lib/text';
import { selectPlanSteps } from '@/store/selectors/planSteps';

export function DeletePlanYearButton({ summary: { planYear, expenses }, onConfirm }) {
	const { requestConfirmation } = useOverlay();
	const offerEventRemoval = useOfferEventRemoval();
	const planSteps = useSelector((state) => selectPlanSteps(state, planYear.id));

	async function confirmDeletion() {
		const isConfirmed = await requestConfirmation({
			title: 'Delete this plan year?',
			message: `This erases ${describePlanYear(planYear)}, with its ${formatCount(expenses.length, 'expense')}, plan steps and receipt photos. It can’t be undone.`,
			confirmLabel: 'Delete',
		});
		if (isConfirmed && (await offerEventRemoval(planSteps))) onConfirm();
	}

	return (
		<Button
			label="Delete plan year"
			icon="trash-can-outline"
			variant="quietDestructive"
			onPress={confirmDeletion}
		/>
	);
}
