import { screen } from 'expo-router/testing-library';

import { pressControl, toggleSwitch } from '@/test/interactions';
import { changeFakeValues, renderFreeApp, renderProApp } from '@/test/renderTier';
import { buildReminders } from '@/test/sliceBuilders';

const url = '/reminders';
const BANNER_TITLE = 'Notifications are off';

const listTitles = (app) => app.services.notifications.listScheduled().map(({ title }) => title);

it('shows each toggle with its date or "already passed"', async () => {
	await renderProApp({ url, time: '08:59' });

	expect(screen.getByRole('switch', { name: /60 days before/ })).toHaveTextContent(
		/Nov 1 · already passed/,
	);
	expect(screen.getByRole('switch', { name: /30 days before/ })).toHaveTextContent(/Tue, Dec 1/);
});

it('previews the text that it schedules', async () => {
	const app = await renderProApp({ url });

	await toggleSwitch(/^7 days before/);

	const [{ title, body }] = app.services.notifications.listScheduled();
	expect(screen.getByText(title)).toBeOnTheScreen();
	expect(screen.getByText(body)).toBeOnTheScreen();
});

it('asks for permission only when the first reminder is turned on', async () => {
	const app = await renderProApp({ url });
	const requestPermission = jest.spyOn(app.services.notifications, 'requestPermission');
	expect(app.fakeState.get().notificationPermission).toBe('undetermined');

	await toggleSwitch(/^14 days before/);
	await toggleSwitch(/^7 days before/);

	expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('cancels a reminder that is turned off', async () => {
	const app = await renderProApp({
		url,
		state: { reminders: buildReminders({ enabledOffsets: [14, 1] }) },
		fakeValues: { notificationPermission: 'granted' },
	});

	await toggleSwitch(/^14 days before/);

	expect(listTitles(app)).toEqual(['1 day left to use your FSA']);
});

it('offers to turn reminders on after the purchase', async () => {
	const app = await renderFreeApp({ url: '/paywall' });

	await pressControl(/^Buy Pro/);
	await pressControl('Turn on reminders');

	expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
	expect(listTitles(app)).toHaveLength(3);
});

describe('with permission denied', () => {
	const renderDeniedApp = () =>
		renderProApp({ url, fakeValues: { notificationPermission: 'denied' } });

	it('schedules nothing, and the banner opens settings', async () => {
		const app = await renderDeniedApp();
		const openSettings = jest.spyOn(app.services.system, 'openSettings');
		await toggleSwitch(/^7 days before/);

		await pressControl('Open settings');

		expect(listTitles(app)).toEqual([]);
		expect(openSettings).toHaveBeenCalledTimes(1);
	});

	it('clears the banner and schedules on return from system settings', async () => {
		const app = await renderDeniedApp();
		await toggleSwitch(/^7 days before/);
		expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

		await changeFakeValues(app, { notificationPermission: 'granted' });
		await app.setAppState('active');

		expect(screen.queryByText(BANNER_TITLE)).toBeNull();
		expect(listTitles(app)).toEqual(['7 days left to use your FSA']);
	});
});

it('shows the banner after a refusal that Android allows to be asked again', async () => {
	const app = await renderProApp({ url });
	jest.spyOn(app.services.notifications, 'requestPermission').mockResolvedValue('denied');

	await toggleSwitch(/^7 days before/);

	expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});
