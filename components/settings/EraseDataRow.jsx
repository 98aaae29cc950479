import { useDispatch, useSelector } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useOverlay } from '@/context/OverlayContext';
import { useOfferEventRemoval } from '@/hooks/useOfferEventRemoval';
import { selectIsPro } from '@/store/selectors/access';
import { selectAllPlanSteps } from '@/store/selectors/planSteps';
import { eraseAllData } from '@/store/thunks/app';

export function EraseDataRow() {
	const dispatch = useDispatch();
	const { requestConfirmation } = useOverlay();
	const offerEventRemoval = useOfferEventRemoval();
	const planSteps = useSelector(selectAllPlanSteps);
	const proText = useSelector(selectIsPro) ? ' You keep Pro.' : '';

	async function confirmErase() {
		const isConfirmed = await requestConfirmation({
			title: 'Erase all data?',
			message: `Every plan year, expense, receipt photo, step and reminder is erased from this phone. This can’t be undone.${proText}`,
			confirmLabel: 'Erase everything',
		});
		if (isConfirmed && (await offerEventRemoval(planSteps))) dispatch(eraseAllData());
	}

	return (
		<Card>
			<Row
				icon="trash-can-outline"
				title="Erase all data"
				tone="destructive"
				trailing={null}
				onPress={confirmErase}
			/>
		</Card>
	);
}
