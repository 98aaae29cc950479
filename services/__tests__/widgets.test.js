import { requireNativeModule } from 'expo';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';

import { createWidgetsService } from '@/services/widgets';
import { buildSnapshot } from '@/test/widgetStates';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('@/widgets/WidgetLayout', () => ({ WidgetLayout: 'layout source' }));

const writeNativeSnapshot = jest.fn();

beforeEach(() => {
	jest.resetAllMocks();
	requireNativeModule.mockReturnValue({ writeSnapshot: writeNativeSnapshot });
	createWidget.mockReturnValue({ updateSnapshot: writeNativeSnapshot });
});

it('makes no native call before the first write', () => {
	createWidgetsService();

	expect(createWidget).not.toHaveBeenCalled();
	expect(requireNativeModule).not.toHaveBeenCalled();
});

it('rejects when the native write fails', async () => {
	writeNativeSnapshot.mockImplementation(() => {
		throw new Error('Storage is unavailable');
	});

	await expect(createWidgetsService().writeSnapshot(buildSnapshot())).rejects.toThrow('Storage');
});

if (Platform.OS === 'ios') {
	it('registers the layout of each widget once', async () => {
		const service = createWidgetsService();

		await service.writeSnapshot(buildSnapshot());
		await service.writeSnapshot(buildSnapshot());

		expect(createWidget.mock.calls).toEqual([
			['MoneyAtRiskWidget', 'layout source'],
			['DaysLeftWidget', 'layout source'],
			['CountdownWidget', 'layout source'],
		]);
	});

	it('gives each widget the snapshot as JSON', async () => {
		const snapshot = buildSnapshot();

		await createWidgetsService().writeSnapshot(snapshot);

		const props = { snapshotJson: JSON.stringify(snapshot) };
		expect(writeNativeSnapshot.mock.calls).toEqual([[props], [props], [props]]);
	});
} else {
	it('gives the native module the snapshot as JSON', async () => {
		const snapshot = buildSnapshot();

		await createWidgetsService().writeSnapshot(snapshot);

		expect(requireNativeModule).toHaveBeenCalledWith('SpendbyWidgets');
		expect(writeNativeSnapshot).toHaveBeenCalledWith(JSON.stringify(snapshot));
	});
}
