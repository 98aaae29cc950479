import { fireEvent, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/shell/TabBar';
import { formatDate } from '@/lib/dates';
import { advanceTime, settleApp } from '@/test/renderApp';

/** Presses the last control with this accessible name, which is the topmost screen's. */
export async function pressControl(name, role = 'button') {
	fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
	await advanceTime(0);
	await settleApp();
}

export function chooseOption(name) {
	return pressControl(name, 'radio');
}

export function toggleSwitch(name) {
	return pressControl(name, 'switch');
}

export function openTab(name) {
	return pressControl(name, TAB_ROLE);
}

export async function fillField(label, text) {
	fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
	await advanceTime(0);
}

/** Picks `date` in the calendar sheet that is open. */
export async function pickCalendarDate(date) {
	const monthHeading = screen.getByRole('heading', { name: /^[A-Z][a-z]+ \d{4}$/ });
	const visibleMonth = new Date(`1 ${monthHeading.props.children}`);
	const [year, month] = date.split('-').map(Number);
	const monthCount = (year - visibleMonth.getFullYear()) * 12 + month - 1 - visibleMonth.getMonth();
	for (let index = 0; index < Math.abs(monthCount); index += 1) {
		fireEvent.press(screen.getByLabelText(monthCount > 0 ? 'Next month' : 'Previous month'));
	}
	await pressControl(formatDate(date, 'long'));
}

export async function pickDate(fieldLabel, date) {
	await pressControl(new RegExp(`^${fieldLabel},`));
	await pickCalendarDate(date);
}
