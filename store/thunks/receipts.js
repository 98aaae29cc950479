import { expenseFormClosed } from '@/store/actions';
import { selectHasWriteFailed } from '@/store/selectors/session';
import { expenseDraftCleared, expenseDraftStored } from '@/store/slices/expenseDraft';

/** Deletes each receipt file that no expense refers to. Call it when no expense form is open. */
export function deleteUnusedReceipts() {
	return async (dispatch, getState, { receipts, flushStorage }) => {
		const storedPaths = await receipts.listReceipts();
		const { expenses, expenseDraft } = getState();
		const usedPaths = new Set(expenses.map(({ receiptPath }) => receiptPath));
		usedPaths.add(expenseDraft?.values.receiptPath);
		const unusedPaths = storedPaths.filter((receiptPath) => !usedPaths.has(receiptPath));
		if (unusedPaths.length === 0) return;

		// Until the write succeeds, the stored state can still refer to these files.
		await flushStorage();
		if (selectHasWriteFailed(getState())) return;
		await Promise.all(unusedPaths.map((receiptPath) => receipts.deleteReceipt(receiptPath)));
	};
}

export function closeExpenseForm() {
	return (dispatch) => {
		dispatch(expenseFormClosed());
		return dispatch(deleteUnusedReceipts());
	};
}

/** Stores the image of `pickerResult`, a promise of the image picker's result. */
function storePickedImage(pickerResult) {
	return async (dispatch, getState, { ids, receipts }) => {
		try {
			const { status, image } = await pickerResult;
			if (status !== 'picked') return { status };

			const receiptPath = await receipts.saveReceipt(image, ids.createId());
			if (getState().expenseDraft !== null) return { status: 'attached', receiptPath };
			// The form was closed while the image was being encoded.
			await receipts.deleteReceipt(receiptPath);
			return { status: 'cancelled' };
		} catch {
			return { status: 'failed' };
		} finally {
			dispatch(expenseDraftCleared());
		}
	};
}

/** Resolves to { status, receiptPath }; status is 'attached', 'cancelled', 'denied' or 'failed'. */
export function attachReceipt({ source, draft }) {
	return async (dispatch, getState, { imagePicker, flushStorage }) => {
		dispatch(expenseDraftStored(draft));
		await flushStorage();
		return dispatch(storePickedImage(imagePicker.pickImage(source)));
	};
}

/** Finishes an attachReceipt call that Android interrupted by destroying the activity. */
export function attachPendingReceipt() {
	return (dispatch, getState, { imagePicker }) => {
		const pickerResult = imagePicker
			.getPendingImage()
			.then((image) => ({ status: image ? 'picked' : 'cancelled', image }));
		return dispatch(storePickedImage(pickerResult));
	};
}
