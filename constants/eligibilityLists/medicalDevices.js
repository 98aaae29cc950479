export const MEDICAL_DEVICES_ELIGIBILITY = {
	summary: 'Monitors, heating pads, hearing aids',
	items: [
		{
			name: 'Blood pressure monitors',
			status: 'eligible',
			synonyms: ['blood pressure cuff', 'bp monitor'],
		},
		{
			name: 'Glucose monitors',
			status: 'eligible',
			synonyms: [
				'glucometer',
				'blood sugar monitor',
				'cgm',
				'glucose test strips',
				'lancets',
				'diabetes supplies',
			],
		},
		{ name: 'Heating pads', status: 'eligible' },
		{ name: 'Crutches', status: 'eligible' },
		{ name: 'Mobility aids', status: 'eligible', synonyms: ['wheelchair', 'walker', 'cane'] },
		{
			name: 'Breast pumps',
			status: 'eligible',
			synonyms: ['breastfeeding supplies', 'lactation supplies'],
		},
		{
			name: 'Sleep apnea supplies',
			status: 'eligible',
			synonyms: ['cpap', 'cpap machine', 'cpap mask', 'cpap supplies'],
		},
		{ name: 'Hearing aids', status: 'eligible' },
		{ name: 'Hearing aid batteries', status: 'eligible' },
		{ name: 'Home test kits', status: 'eligible', synonyms: ['covid test', 'flu test'] },
		{ name: 'Orthotic insoles', status: 'eligible', synonyms: ['orthotics', 'arch supports'] },
		{ name: 'Air purifiers', status: 'needsLetter', synonyms: ['air filter', 'hepa filter'] },
		{ name: 'Humidifiers', status: 'needsLetter' },
		{
			name: 'Special mattresses',
			status: 'needsLetter',
			synonyms: ['mattress', 'orthopedic mattress'],
		},
		{
			name: 'Smartwatches',
			status: 'notEligible',
			synonyms: ['watch', 'apple watch', 'fitbit', 'fitness tracker'],
		},
		{ name: 'Household batteries', status: 'notEligible', synonyms: ['batteries'] },
	],
};
