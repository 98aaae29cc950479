import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getBackupExclusionModule } from '@/modules/backup-exclusion';

// A limit on the longer side would make a long, narrow receipt illegible, so the limit is on area.
const RECEIPT_ENCODING = { maxPixelCount: 6_000_000, compress: 0.8 };
const THUMBNAIL_ENCODING = { maxPixelCount: 120_000, compress: 0.7 };

// The iOS container path changes with app updates, so a receiptPath is only a file name.
function getReceiptDirectory() {
	return new Directory(Paths.document, 'receipts');
}

function getThumbnailDirectory() {
	return new Directory(getReceiptDirectory(), 'thumbnails');
}

function getReceiptFile(receiptPath) {
	return new File(getReceiptDirectory(), receiptPath);
}

function getThumbnailFile(receiptPath) {
	return new File(getThumbnailDirectory(), receiptPath);
}

function createDirectories() {
	getThumbnailDirectory().create({ intermediates: true, idempotent: true });
	// On Android, allowBackup: false in app.json excludes every file.
	if (Platform.OS === 'ios') {
		getBackupExclusionModule().excludeFromBackup(getReceiptDirectory().uri);
	}
}

function deleteFileIfExists(file) {
	if (file.exists) file.delete();
}

async function renderImage(context) {
	try {
		return await context.renderAsync();
	} finally {
		context.release();
	}
}

// Encoding from decoded pixels drops all EXIF tags, including the location.
async function writeJpeg(sourceImage, destinationFile, { maxPixelCount, compress }) {
	const context = ImageManipulator.manipulate(sourceImage);
	const scale = Math.sqrt(maxPixelCount / (sourceImage.width * sourceImage.height));
	if (scale < 1) context.resize({ width: Math.round(sourceImage.width * scale) });
	const image = await renderImage(context);
	const { uri: cacheUri } = await image
		.saveAsync({ format: SaveFormat.JPEG, compress })
		.finally(() => image.release());
	try {
		await new File(cacheUri).move(destinationFile);
	} finally {
		deleteFileIfExists(new File(cacheUri));
	}
}

/**
 * Stores the picked `image` under an unused receiptId and resolves to its receiptPath.
 * Deletes the file at image.uri whether it succeeds or fails.
 */
async function saveReceipt(image, receiptId) {
	const receiptPath = `${receiptId}.jpg`;
	let sourceImage;
	try {
		createDirectories();
		// The decoded image has its EXIF rotation applied, and the picker can report a size of 0.
		sourceImage = await renderImage(ImageManipulator.manipulate(image.uri));
		await writeJpeg(sourceImage, getReceiptFile(receiptPath), RECEIPT_ENCODING);
		await writeJpeg(sourceImage, getThumbnailFile(receiptPath), THUMBNAIL_ENCODING);
		return receiptPath;
	} catch (error) {
		await deleteReceipt(receiptPath);
		throw error;
	} finally {
		sourceImage?.release();
		deleteFileIfExists(new File(image.uri));
	}
}

async function listReceipts() {
	const directory = getReceiptDirectory();
	if (!directory.exists) return [];
	return directory
		.list()
		.filter((entry) => entry instanceof File)
		.map((file) => file.name);
}

// The thumbnail goes first, so that listReceipts still reports a partially deleted receipt.
async function deleteReceipt(receiptPath) {
	deleteFileIfExists(getThumbnailFile(receiptPath));
	deleteFileIfExists(getReceiptFile(receiptPath));
}

function getReceiptUri(receiptPath) {
	return getReceiptFile(receiptPath).uri;
}

function getThumbnailUri(receiptPath) {
	return getThumbnailFile(receiptPath).uri;
}

function shareReceipt(receiptPath) {
	return shareAsync(getReceiptUri(receiptPath), {
		mimeType: 'image/jpeg',
		UTI: 'public.jpeg',
		dialogTitle: 'Share receipt',
	});
}

export function createReceiptsService() {
	return { saveReceipt, listReceipts, deleteReceipt, getReceiptUri, getThumbnailUri, shareReceipt };
}
