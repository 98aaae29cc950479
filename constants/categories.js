export const OTHER_CATEGORY_ID = 'other';

// In checklist order. `icon` is a MaterialCommunityIcons glyph name.
export const BUILT_IN_CATEGORIES = [
	{ id: 'vision', name: 'Vision', icon: 'glasses' },
	{ id: 'dental', name: 'Dental', icon: 'tooth-outline' },
	{ id: 'prescriptions', name: 'Prescriptions', icon: 'pill' },
	{ id: 'firstAid', name: 'First aid', icon: 'bandage' },
	{ id: 'otc', name: 'OTC medicine', icon: 'bottle-tonic-plus-outline' },
	{ id: 'sunscreen', name: 'Sunscreen', icon: 'white-balance-sunny' },
	{ id: 'doctorVisits', name: 'Doctor visits', icon: 'stethoscope' },
	{ id: 'mentalHealth', name: 'Mental health', icon: 'head-heart-outline' },
	{ id: 'physicalTherapy', name: 'Physical therapy', icon: 'human-handsup' },
	{ id: 'medicalDevices', name: 'Medical devices', icon: 'heart-pulse' },
	{ id: 'familyCare', name: 'Period and family care', icon: 'flower-outline' },
	{ id: OTHER_CATEGORY_ID, name: 'Other', icon: 'shape-outline' },
];

export const CUSTOM_CATEGORY_ICONS = [
	{ icon: 'medical-bag', label: 'Medical bag' },
	{ icon: 'ear-hearing', label: 'Ear' },
	{ icon: 'needle', label: 'Needle' },
	{ icon: 'test-tube', label: 'Test tube' },
	{ icon: 'baby-bottle-outline', label: 'Baby bottle' },
	{ icon: 'shoe-print', label: 'Footprints' },
	{ icon: 'sleep', label: 'Sleep' },
	{ icon: 'lungs', label: 'Lungs' },
	{ icon: 'lotion-outline', label: 'Lotion' },
	{ icon: 'wheelchair-accessibility', label: 'Wheelchair' },
	{ icon: 'hospital-building', label: 'Hospital' },
	{ icon: 'car-outline', label: 'Car' },
];
