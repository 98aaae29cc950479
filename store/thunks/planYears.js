import { applyBalance, getReconciledBalance } from '@/lib/balance';
import { findNextSummary } from '@/lib/planYears';
import { balanceReconciled, planYearDeleted } from '@/store/actions';
import { selectSummaries, selectSummaryById } from '@/store/selectors/planYears';
import { selectToday } from '@/store/selectors/session';
import { carryoverCounted, planYearSaved } from '@/store/slices/planYears';
import { deleteUnusedReceipts } from '@/store/thunks/receipts';

export function updatePlanYear(planYearId, changes) {
	return (dispatch, getState, { clock }) => {
		const updatedAt = clock.getNow().toISOString();
		dispatch(planYearSaved({ ...getState().planYears[planYearId], ...changes, updatedAt }));
	};
}

/** Records that the next plan year's balance accounts for this one's current carryoverAmount. */
export function markCarryoverCounted(planYearId) {
	return (dispatch, getState) => {
		const { countdown } = selectSummaryById(getState(), planYearId);
		dispatch(carryoverCounted({ planYearId, carryoverAmount: countdown.carryoverAmount }));
	};
}

export function createPlanYear(fields) {
	return (dispatch, getState, { clock, ids }) => {
		const createdAt = clock.getNow().toISOString();
		const planYear = {
			...fields,
			id: ids.createId(),
			balanceDate: selectToday(getState()),
			countedCarryover: null,
			createdAt,
			updatedAt: createdAt,
		};
		dispatch(planYearSaved(planYear));

		// The later year of each new pair accounts for the carryover as it stands now.
		const summaries = selectSummaries(getState());
		const index = summaries.findIndex((summary) => summary.planYear.id === planYear.id);
		if (index > 0) dispatch(markCarryoverCounted(summaries[index - 1].planYear.id));
		if (findNextSummary(summaries, planYear)) dispatch(markCarryoverCounted(planYear.id));
	};
}

export function editPlanYear(planYearId, fields) {
	return (dispatch, getState) => {
		const { balance, balanceDate } = getState().planYears[planYearId];
		const newBalanceDate = fields.balance === balance ? balanceDate : selectToday(getState());
		dispatch(updatePlanYear(planYearId, { ...fields, balanceDate: newBalanceDate }));
	};
}

/** Sets balance from accountBalance, the figure that the administrator shows now. */
export function reconcileBalance(planYearId, accountBalance) {
	return (dispatch, getState) => {
		const { planYear, countdown } = selectSummaryById(getState(), planYearId);
		const reconciled = applyBalance(planYear, getReconciledBalance(accountBalance, countdown));
		dispatch(updatePlanYear(planYearId, { ...reconciled, balanceDate: selectToday(getState()) }));
		dispatch(balanceReconciled(planYearId));
	};
}

/** `correction` is an element of listCarryoverCorrections. */
export function applyCarryoverCorrection(correction) {
	const { planYear, nextPlanYear, countedCarryover, carryoverAmount } = correction;
	return (dispatch) => {
		const balance = nextPlanYear.balance + carryoverAmount - countedCarryover;
		dispatch(markCarryoverCounted(planYear.id));
		dispatch(updatePlanYear(nextPlanYear.id, applyBalance(nextPlanYear, balance)));
	};
}

export function deletePlanYear(planYearId) {
	return (dispatch) => {
		dispatch(planYearDeleted(planYearId));
		return dispatch(deleteUnusedReceipts());
	};
}
