import { BILLING_TIMEOUT_MS } from '@/constants/billing';
import { withTimeout } from '@/lib/withTimeout';
import { entitlementChanged } from '@/store/slices/entitlement';
import { sessionUpdated } from '@/store/slices/session';

const IS_PRO_BY_STATUS = { owned: true, revoked: false, notOwned: false };

/** Applies billing's answer. A status outside IS_PRO_BY_STATUS leaves the entitlement in force. */
export function applyReceiptStatus({ status, transactionId = null }) {
	return (dispatch, getState, { clock, entitlementCache }) => {
		if (status === 'pending') dispatch(sessionUpdated({ isPurchasePending: true }));
		if (!(status in IS_PRO_BY_STATUS)) return;

		const isPro = IS_PRO_BY_STATUS[status];
		const entitlement = {
			isPro,
			transactionId: isPro ? transactionId : null,
			verifiedAt: clock.getNow().toISOString(),
		};
		dispatch(sessionUpdated({ isPurchasePending: false }));
		dispatch(entitlementChanged(entitlement));
		// The keychain rejects while the phone is locked; redux-persist holds the other copy.
		entitlementCache.write(entitlement).catch(() => {});
	};
}

export function refreshEntitlement() {
	return async (dispatch, getState, { billing }) => {
		const entitlementBeforeQuery = getState().entitlement;
		const receiptStatus = await withTimeout(billing.getReceiptStatus(), BILLING_TIMEOUT_MS).catch(
			() => ({ status: 'unavailable' }),
		);
		// A purchase that completed during the query is newer than the query's answer.
		if (getState().entitlement === entitlementBeforeQuery) {
			dispatch(applyReceiptStatus(receiptStatus));
		}
	};
}

export function loadEntitlement() {
	return async (dispatch, getState, { entitlementCache }) => {
		const cachedEntitlement = await entitlementCache.read();
		const verifiedAt = getState().entitlement.verifiedAt ?? '';
		if (cachedEntitlement && cachedEntitlement.verifiedAt > verifiedAt) {
			dispatch(entitlementChanged(cachedEntitlement));
		}
		await dispatch(refreshEntitlement());
	};
}

/** Resolves to the price text, and rejects when billing is slow or unavailable. */
export function fetchPrice() {
	return (dispatch, getState, { billing }) => withTimeout(billing.getProduct(), BILLING_TIMEOUT_MS);
}

/** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
export function buyPro() {
	return async (dispatch, getState, { billing }) => {
		const { status, transactionId } = await billing.buy();
		dispatch(
			applyReceiptStatus({ status: status === 'purchased' ? 'owned' : status, transactionId }),
		);
		return status;
	};
}

/** Resolves to the receipt status, or to 'cancelled' when the user dismisses the sign-in prompt. */
export function restorePro() {
	return async (dispatch, getState, { billing }) => {
		const receiptStatus = await billing.restore();
		dispatch(applyReceiptStatus(receiptStatus));
		return receiptStatus.status;
	};
}
