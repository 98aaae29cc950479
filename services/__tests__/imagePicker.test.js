import * as ImagePicker from 'expo-image-picker';

import { createImagePickerService } from '@/services/imagePicker';

jest.mock('expo-image-picker');

const IMAGE = { uri: 'file:///cache/photo.heic', width: 3024, height: 4032 };
const PICKED_RESULT = { canceled: false, assets: [{ ...IMAGE, fileName: 'IMG_1.heic' }] };
const imagePicker = createImagePickerService();

beforeEach(() => {
	jest.resetAllMocks();
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
	ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
	ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

it.each(['camera', 'library'])('returns the image picked from the %s', async (source) => {
	expect(await imagePicker.pickImage(source)).toEqual({ status: 'picked', image: IMAGE });
});

it('requests no permission for the library', async () => {
	await imagePicker.pickImage('library');

	expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
	expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a dismissed picker as cancelled', async () => {
	ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

it('reports a refused camera permission as denied without launching the camera', async () => {
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

	expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
	expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a refused storage permission before Android 10 as denied', async () => {
	ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

	expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

it('rejects when the camera fails', async () => {
	ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

	await expect(imagePicker.pickImage('camera')).rejects.toThrow('Camera not available');
});

it('recovers the image picked while the activity was destroyed', async () => {
	ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

	expect(await imagePicker.getPendingImage()).toEqual(IMAGE);
});

it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED', message: 'Failed' }])(
	'has no pending image for the result %j',
	async (pendingResult) => {
		ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

		expect(await imagePicker.getPendingImage()).toBeNull();
	},
);
