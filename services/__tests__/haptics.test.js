import { createHapticsService } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
	NotificationFeedbackType: { Success: 'success' },
	selectionAsync: () => Promise.reject(new Error('Haptics are unsupported')),
	notificationAsync: () => Promise.reject(new Error('Haptics are unsupported')),
}));

it.each(['playSelection', 'playSuccess'])('%s resolves when the device rejects', async (method) => {
	await expect(createHapticsService()[method]()).resolves.toBeUndefined();
});
