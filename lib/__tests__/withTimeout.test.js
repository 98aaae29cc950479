import { withTimeout } from '@/lib/withTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the value of a promise that settles in time', async () => {
	await expect(withTimeout(Promise.resolve('value'), 1000)).resolves.toBe('value');
});

it('rejects with the error of a promise that rejects in time', async () => {
	await expect(withTimeout(Promise.reject(new Error('offline')), 1000)).rejects.toThrow('offline');
});

it('rejects after timeoutMs', async () => {
	const result = withTimeout(new Promise(() => {}), 1000);

	jest.advanceTimersByTime(1000);

	await expect(result).rejects.toThrow('Timed out after 1000 ms');
});

it('clears its timer when the promise settles', async () => {
	await withTimeout(Promise.resolve(), 1000);

	expect(jest.getTimerCount()).toBe(0);
});
