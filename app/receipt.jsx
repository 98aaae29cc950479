import { useLocalSearchParams } from 'expo-router';

import { ReceiptViewer } from '@/components/receipts/ReceiptViewer';

export default function ReceiptScreen() {
	const { receiptPath } = useLocalSearchParams();
	return <ReceiptViewer receiptPath={receiptPath} />;
}
