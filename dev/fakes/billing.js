import { BILLING_TIMEOUT_MS } from '@/constants/billing';
import { withTimeout } from '@/lib/withTimeout';

import { waitForDelay } from './waitForDelay';

const PRICE = '$4.99';
const TRANSACTION_ID = 'fake-transaction';
// 'unresponsive' answers only after the app's timeout.
const CONNECTION_DELAYS_MS = { slow: 3000, unresponsive: 30_000 };

export function createBillingFake(fakeState) {
	async function connect() {
		const { billingConnection } = fakeState.get();
		const delayMs = CONNECTION_DELAYS_MS[billingConnection];
		if (delayMs) await waitForDelay(delayMs);
		return billingConnection !== 'offline';
	}

	function readReceiptStatus() {
		const status = fakeState.get().receiptStatus;
		return status === 'owned' ? { status, transactionId: TRANSACTION_ID } : { status };
	}

	async function getReceiptStatus() {
		return (await connect()) ? readReceiptStatus() : { status: 'unavailable' };
	}

	return {
		getReceiptStatus,
		// The service owns this timeout, because it must exclude the sign-in prompt.
		restore: () =>
			withTimeout(getReceiptStatus(), BILLING_TIMEOUT_MS).catch(() => ({ status: 'unavailable' })),
		async getProduct() {
			if (!(await connect())) throw new Error('billingConnection is offline');
			return PRICE;
		},
		async buy() {
			const status = (await connect()) ? fakeState.get().buyOutcome : 'failed';
			if (status === 'pending') fakeState.set({ receiptStatus: 'pending' });
			if (status !== 'purchased') return { status };
			fakeState.set({ receiptStatus: 'owned' });
			return { status, transactionId: TRANSACTION_ID };
		},
		// Changing receiptStatus stands for a later approval or a refund.
		addEntitlementListener: (listener) =>
			fakeState.subscribe((changes) => {
				if (changes.receiptStatus) listener(readReceiptStatus());
			}),
	};
}

export function createEntitlementCacheFake(fakeState) {
	return {
		read: async () => fakeState.get().cachedEntitlement,
		write: async (cachedEntitlement) => fakeState.set({ cachedEntitlement }),
	};
}
