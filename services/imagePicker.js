import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from 'expo-image-picker';

// The receipts service compresses the image, so the picker keeps the full quality.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function toImage({ uri, width, height }) {
	return { uri, width, height };
}

function toPickResult({ canceled, assets }) {
	return canceled ? { status: 'cancelled' } : { status: 'picked', image: toImage(assets[0]) };
}

async function pickFromCamera() {
	// On iOS, launchCameraAsync rejects instead of prompting.
	const { granted } = await requestCameraPermissionsAsync();
	if (!granted) return { status: 'denied' };
	try {
		return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
	} catch (error) {
		// Before Android 10, launchCameraAsync also prompts for the storage permission.
		if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
		throw error;
	}
}

// The system photo picker runs outside the app's process and needs no permission.
async function pickFromLibrary() {
	return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
}

/** `source` is 'camera' or 'library'. */
function pickImage(source) {
	return source === 'camera' ? pickFromCamera() : pickFromLibrary();
}

/** Resolves to the image picked while Android had destroyed the activity, or to null. */
async function getPendingImage() {
	const result = await getPendingResultAsync();
	const asset = result?.assets?.[0];
	return asset ? toImage(asset) : null;
}

export function createImagePickerService() {
	return { pickImage, getPendingImage };
}
