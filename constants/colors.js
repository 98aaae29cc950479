// Each key becomes a Tailwind color: `mutedForeground` is `text-muted-foreground`.
export const THEME_COLORS = {
	light: {
		background: '#F2F2F7',
		card: '#FFFFFF',
		foreground: '#111418',
		mutedForeground: '#5F6672',
		muted: '#E9EAEF',
		border: '#E3E4EA',
		primary: '#0B7268',
		primaryForeground: '#FFFFFF',
		accent: '#DFF2EF',
		warning: '#A64B00',
		warningBackground: '#FDEBD7',
		destructive: '#C2261D',
		chartSpent: '#12A594',
		chartAtRisk: '#E8830C',
		chartCarryover: '#4C8DF6',
	},
	dark: {
		background: '#1C1C1E',
		card: '#2C2C2E',
		foreground: '#FFFFFF',
		mutedForeground: '#A6A8B0',
		muted: '#3A3A3C',
		border: '#3A3A3C',
		primary: '#4FD6C4',
		primaryForeground: '#06302B',
		accent: '#1D423E',
		warning: '#FFB45C',
		warningBackground: '#43321C',
		destructive: '#FF8177',
		chartSpent: '#2CC7B3',
		chartAtRisk: '#FFA53D',
		chartCarryover: '#6FA6FF',
	},
};

// Start and end colors by urgencyLevel. Both appearances use them, under white text.
export const URGENCY_GRADIENTS = {
	none: ['#177A43', '#0B5145'],
	low: ['#0B7268', '#0A4650'],
	medium: ['#B4530A', '#7C2D12'],
	high: ['#C2261D', '#7A1230'],
	expired: ['#565D6B', '#2E333D'],
};

export const BRAND_GRADIENT = URGENCY_GRADIENTS.low;

export const CATEGORY_COLORS = {
	vision: { light: '#3B74E8', dark: '#6FA6FF' },
	dental: { light: '#0E9AB8', dark: '#3CCBE8' },
	prescriptions: { light: '#8E5BE8', dark: '#BB95FF' },
	firstAid: { light: '#E5484D', dark: '#FF8085' },
	otc: { light: '#1F9D5B', dark: '#4AD68C' },
	sunscreen: { light: '#CF7A00', dark: '#FFB84D' },
	doctorVisits: { light: '#5B63E8', dark: '#9AA0FF' },
	mentalHealth: { light: '#B64FC8', dark: '#E393F0' },
	physicalTherapy: { light: '#DD5F1E', dark: '#FF9C66' },
	medicalDevices: { light: '#5E8F12', dark: '#A5D65A' },
	familyCare: { light: '#D9468A', dark: '#FF8FC0' },
	other: { light: '#7A8190', dark: '#AAB0BD' },
};

export const CUSTOM_CATEGORY_COLOR = { light: '#0F8F80', dark: '#4FD6C4' };
