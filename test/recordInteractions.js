import { View } from 'react-native';

import { chooseOption, fillField, pressControl } from '@/test/interactions';

/** Chooses itemLabel in the overflow menu of the record named `subject`. */
export async function chooseMenuItem(subject, itemLabel) {
	// The menu renders only after its trigger is measured, and the preset's measure never calls back.
	View.prototype.measure.mockImplementationOnce((onMeasure) => onMeasure(0, 0, 44, 44, 0, 0));
	await pressControl(`More actions for ${subject}`);
	await pressControl(itemLabel, 'menuitem');
}

/** Fills the required fields of the open expense form. */
export async function fillExpense(amountText = '120') {
	await fillField('Amount', amountText);
	await chooseOption('Dental');
}

/** Opens the expense form from the current tab, fills it and saves. */
export async function logExpense(amountText) {
	await pressControl('Log expense');
	await fillExpense(amountText);
	await pressControl('Save');
}

export async function deleteOpenExpense() {
	await pressControl('Delete expense');
	await pressControl('Delete');
}

/** Confirms Erase all data on the Settings tab. */
export async function eraseAllData() {
	await pressControl('Erase all data');
	await pressControl('Erase everything');
}

/** Confirms Delete plan year in the open Edit plan year sheet. */
export async function deleteOpenPlanYear() {
	await pressControl('Delete plan year');
	await pressControl('Delete');
}

/** Picks a currency on the Settings tab. */
export async function chooseCurrency(currencyName) {
	await pressControl(/Currency/);
	await chooseOption(new RegExp(currencyName));
}
