// Operations on an array of records inside a reducer. They read the original array, because
// iterating the draft creates a proxy for every record.
import { original } from '@reduxjs/toolkit';

import { OTHER_CATEGORY_ID } from '@/constants/categories';

export function upsertRecord(draftRecords, record) {
	const records = original(draftRecords);
	return records.some(({ id }) => id === record.id)
		? records.map((storedRecord) => (storedRecord.id === record.id ? record : storedRecord))
		: [...records, record];
}

export function updateRecords(draftRecords, predicate, changes) {
	return original(draftRecords).map((record) =>
		predicate(record) ? { ...record, ...changes } : record,
	);
}

export function removeRecords(draftRecords, predicate) {
	return original(draftRecords).filter((record) => !predicate(record));
}

export function removePlanYearRecords(draftRecords, { payload: planYearId }) {
	return removeRecords(draftRecords, (record) => record.planYearId === planYearId);
}

export function moveRecordsToOtherCategory(draftRecords, { payload: categoryId }) {
	return updateRecords(draftRecords, (record) => record.categoryId === categoryId, {
		categoryId: OTHER_CATEGORY_ID,
	});
}
