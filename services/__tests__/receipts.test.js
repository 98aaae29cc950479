import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getBackupExclusionModule } from '@/modules/backup-exclusion';
import { createReceiptsService } from '@/services/receipts';

jest.mock('expo-image-manipulator', () => require('./imageManipulatorMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/modules/backup-exclusion');

const receipts = createReceiptsService();
let excludeFromBackup;

function createPickedImage({ width = 3024, height = 4032 } = {}) {
	const file = new File(Paths.cache, 'picked.heic');
	file.write(JSON.stringify({ width, height, format: 'heic', location: '40.7,-74.0' }));
	return { uri: file.uri, width, height };
}

async function readImage(uri) {
	return JSON.parse(await new File(uri).text());
}

function listFileUris(directory) {
	return directory
		.list()
		.flatMap((entry) => (entry instanceof File ? entry.uri : listFileUris(entry)));
}

beforeEach(() => {
	for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
	excludeFromBackup = jest.fn();
	getBackupExclusionModule.mockReturnValue({ excludeFromBackup });
});

afterEach(() => jest.restoreAllMocks());

describe('saveReceipt', () => {
	it('resolves to a file name without the container path', async () => {
		expect(await receipts.saveReceipt(createPickedImage(), 'r1')).toBe('r1.jpg');
	});

	it('stores a re-encoded JPEG instead of the picked file, even when it is small', async () => {
		await receipts.saveReceipt(createPickedImage({ width: 600, height: 800 }), 'r1');

		expect(await readImage(receipts.getReceiptUri('r1.jpg'))).toEqual({
			width: 600,
			height: 800,
			format: 'jpeg',
		});
	});

	it('scales a 12 megapixel photo down to 6 megapixels', async () => {
		await receipts.saveReceipt(createPickedImage({ width: 3024, height: 4032 }), 'r1');

		expect(await readImage(receipts.getReceiptUri('r1.jpg'))).toMatchObject({
			width: 2121,
			height: 2828,
		});
	});

	it('keeps the width of a long, narrow receipt', async () => {
		await receipts.saveReceipt(createPickedImage({ width: 900, height: 6000 }), 'r1');

		expect(await readImage(receipts.getReceiptUri('r1.jpg'))).toMatchObject({ width: 900 });
	});

	it('scales by the decoded size when the picker reports a size of 0', async () => {
		await receipts.saveReceipt({ ...createPickedImage(), width: 0, height: 0 }, 'r1');

		expect(await readImage(receipts.getReceiptUri('r1.jpg'))).toMatchObject({ width: 2121 });
	});

	it('stores a thumbnail', async () => {
		await receipts.saveReceipt(createPickedImage(), 'r1');

		expect(await readImage(receipts.getThumbnailUri('r1.jpg'))).toEqual({
			width: 300,
			height: 400,
			format: 'jpeg',
		});
	});

	it('leaves no cache file', async () => {
		await receipts.saveReceipt(createPickedImage(), 'r1');

		expect(listFileUris(Paths.cache)).toEqual([]);
	});

	it('excludes the receipt directory from backups on iOS', async () => {
		jest.replaceProperty(Platform, 'OS', 'ios');

		await receipts.saveReceipt(createPickedImage(), 'r1');

		expect(excludeFromBackup).toHaveBeenCalledWith(expect.stringMatching(/document\/receipts\/?$/));
	});

	it('does not call the iOS backup module on Android', async () => {
		jest.replaceProperty(Platform, 'OS', 'android');

		await receipts.saveReceipt(createPickedImage(), 'r1');

		expect(excludeFromBackup).not.toHaveBeenCalled();
	});

	it('rejects and leaves no file when the disk fills before the thumbnail is stored', async () => {
		const moveFile = File.prototype.move;
		jest
			.spyOn(File.prototype, 'move')
			.mockImplementationOnce(moveFile)
			.mockRejectedValueOnce(new Error('No space left'));

		await expect(receipts.saveReceipt(createPickedImage(), 'r1')).rejects.toThrow('No space left');
		expect([...listFileUris(Paths.document), ...listFileUris(Paths.cache)]).toEqual([]);
	});
});

describe('listReceipts', () => {
	it('is empty before the first save', async () => {
		expect(await receipts.listReceipts()).toEqual([]);
	});

	it('lists each receiptPath once', async () => {
		await receipts.saveReceipt(createPickedImage(), 'r1');
		await receipts.saveReceipt(createPickedImage(), 'r2');

		expect(await receipts.listReceipts()).toEqual(['r1.jpg', 'r2.jpg']);
	});
});

describe('deleteReceipt', () => {
	it('deletes the image and its thumbnail', async () => {
		await receipts.saveReceipt(createPickedImage(), 'r1');

		await receipts.deleteReceipt('r1.jpg');

		expect(listFileUris(Paths.document)).toEqual([]);
	});

	it('resolves for a missing file', async () => {
		await expect(receipts.deleteReceipt('missing.jpg')).resolves.toBeUndefined();
	});
});

it('shares the full image as a JPEG', async () => {
	await receipts.shareReceipt('r1.jpg');

	expect(shareAsync).toHaveBeenCalledWith(
		receipts.getReceiptUri('r1.jpg'),
		expect.objectContaining({ mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
	);
});
