const RECEIPT_LINES = [
	'SAMPLE PHARMACY',
	'',
	'First aid kit    24.99',
	'Sunscreen SPF 50 12.49',
	'Reading glasses  18.00',
	'Pain reliever     9.79',
	'',
	'FSA eligible     65.27',
	'Tax               4.57',
	'TOTAL            69.84',
	'',
	'Thank you',
];

const SAMPLE_IMAGE_URI = `data:image/svg+xml;utf8,${[
	'<svg xmlns="http://www.w3.org/2000/svg" width="600" height="840">',
	'<rect width="600" height="840" fill="#FBFAF5"/>',
	...RECEIPT_LINES.map(
		(line, index) =>
			`<text x="56" y="${110 + index * 58}" font-family="monospace" font-size="37" xml:space="preserve">${line}</text>`,
	),
	'</svg>',
].join('')}`;

// An image that fails to decode, as a missing file fails to load.
const MISSING_IMAGE_URI = 'data:image/jpeg;base64,AAAA';

export function createImagePickerFake(fakeState) {
	const image = { uri: SAMPLE_IMAGE_URI, width: 600, height: 840 };
	return {
		async pickImage() {
			const status = fakeState.get().imagePicker;
			return status === 'picked' ? { status, image } : { status };
		},
		getPendingImage: async () => (fakeState.get().imagePicker === 'picked' ? image : null),
	};
}

/** Records file names only; every stored receipt shows the same sample image. */
export function createReceiptsFake(fakeState) {
	const getPaths = () => fakeState.get().receiptPaths;
	const sharedPaths = [];

	function getUri(receiptPath) {
		// Screens call this while rendering, so 'throwing' shows the render error screen.
		if (fakeState.get().receiptStorage === 'throwing')
			throw new Error('receiptStorage is throwing');
		return getPaths().includes(receiptPath) ? SAMPLE_IMAGE_URI : MISSING_IMAGE_URI;
	}

	return {
		sharedPaths,
		getReceiptUri: getUri,
		getThumbnailUri: getUri,
		listReceipts: async () => getPaths(),
		async saveReceipt(image, receiptId) {
			if (fakeState.get().receiptStorage === 'full') throw new Error('receiptStorage is full');
			const receiptPath = `${receiptId}.jpg`;
			fakeState.set({ receiptPaths: [...getPaths(), receiptPath] });
			return receiptPath;
		},
		async deleteReceipt(receiptPath) {
			fakeState.set({ receiptPaths: getPaths().filter((path) => path !== receiptPath) });
		},
		async shareReceipt(receiptPath) {
			sharedPaths.push(receiptPath);
		},
	};
}
