import { Platform } from 'react-native';

import { BILLING_TIMEOUT_MS, PRO_PRODUCT_ID } from '@/constants/billing';
import { withTimeout } from '@/lib/withTimeout';
import { getBillingModule } from '@/modules/billing';

async function getProduct() {
	const price = await getBillingModule().getPrice(PRO_PRODUCT_ID);
	if (!price) {
		throw new Error(`Billing returned no price for productId ${PRO_PRODUCT_ID}`);
	}
	return price;
}

// Google refunds a purchase that is unacknowledged after three days. Every status query retries,
// so a slow or failed acknowledgement neither delays nor changes the status.
function acknowledgePurchases(purchases) {
	for (const { state, isAcknowledged, purchaseToken } of purchases) {
		if (state === 'purchased' && isAcknowledged === false) {
			getBillingModule()
				.acknowledgePurchase(purchaseToken)
				.catch(() => {});
		}
	}
}

function toReceiptStatus(purchases) {
	const ownedPurchase = purchases.find(({ state }) => state === 'purchased');
	if (ownedPurchase) {
		// Google Play gives no order id to a purchase made with a promo code.
		const transactionId = ownedPurchase.transactionId ?? ownedPurchase.purchaseToken;
		return { status: 'owned', transactionId };
	}
	const states = purchases.map(({ state }) => state);
	if (states.includes('pending')) return { status: 'pending' };
	if (states.includes('unverified')) return { status: 'unavailable' };
	if (states.includes('revoked')) return { status: 'revoked' };
	return { status: 'notOwned' };
}

function toBuyResult({ status, transactionId }) {
	if (status === 'owned') return { status: 'purchased', transactionId };
	return { status: status === 'pending' ? 'pending' : 'failed' };
}

async function getReceiptStatus() {
	try {
		const purchases = await getBillingModule().getPurchases(PRO_PRODUCT_ID);
		acknowledgePurchases(purchases);
		const receiptStatus = toReceiptStatus(purchases);
		if (receiptStatus.status === 'notOwned') {
			// An offline query can return an empty list. A product query proves connectivity.
			await getProduct();
		}
		return receiptStatus;
	} catch {
		return { status: 'unavailable' };
	}
}

async function buy() {
	try {
		const { outcome, purchases } = await getBillingModule().purchase(PRO_PRODUCT_ID);
		switch (outcome) {
			case 'completed':
				acknowledgePurchases(purchases);
				return toBuyResult(toReceiptStatus(purchases));
			case 'alreadyOwned':
				return toBuyResult(await getReceiptStatus());
			case 'cancelled':
			case 'pending':
				return { status: outcome };
			default:
				return { status: 'failed' };
		}
	} catch {
		return { status: 'failed' };
	}
}

async function restore() {
	try {
		// Google Play has no sync call: its purchase query covers the signed-in account.
		if (Platform.OS === 'ios' && (await getBillingModule().syncPurchases()) === 'cancelled') {
			return { status: 'cancelled' };
		}
		return await withTimeout(getReceiptStatus(), BILLING_TIMEOUT_MS);
	} catch {
		return { status: 'unavailable' };
	}
}

function addEntitlementListener(listener) {
	let isSubscribed = true;
	// One update does not determine the status: a refunded purchase can precede a valid one.
	const subscription = getBillingModule().addListener('onPurchasesChange', async () => {
		const receiptStatus = await getReceiptStatus();
		if (isSubscribed) listener(receiptStatus);
	});
	return () => {
		isSubscribed = false;
		subscription.remove();
	};
}

export function createBillingService() {
	return { getProduct, buy, getReceiptStatus, restore, addEntitlementListener };
}
