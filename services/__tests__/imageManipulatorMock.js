// Operates on jest-expo's in-memory file system, where an image file holds its properties as JSON.
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

let outputCount = 0;

function createImageRef({ width, height }) {
	return {
		width,
		height,
		release() {},
		async saveAsync({ format }) {
			outputCount += 1;
			const file = new File(Paths.cache, `manipulated-${outputCount}.jpg`);
			file.write(JSON.stringify({ width, height, format }));
			return { uri: file.uri, width, height };
		},
	};
}

export const ImageManipulator = {
	manipulate(source) {
		let targetWidth;
		return {
			release() {},
			resize(size) {
				targetWidth = size.width;
			},
			async renderAsync() {
				const image =
					typeof source === 'string' ? JSON.parse(await new File(source).text()) : source;
				const width = targetWidth ?? image.width;
				return createImageRef({ width, height: Math.round((image.height * width) / image.width) });
			},
		};
	},
};
