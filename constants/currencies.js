export const DEFAULT_CURRENCY_CODE = 'USD';

// Amounts are stored as cents, so every currency here has two decimals.
export const CURRENCIES = {
	USD: { name: 'US dollar', symbol: '$' },
	CAD: { name: 'Canadian dollar', symbol: 'CA$' },
	EUR: { name: 'Euro', symbol: '€' },
	GBP: { name: 'British pound', symbol: '£' },
	AUD: { name: 'Australian dollar', symbol: 'A$' },
	NZD: { name: 'New Zealand dollar', symbol: 'NZ$' },
	MXN: { name: 'Mexican peso', symbol: 'MX$' },
	INR: { name: 'Indian rupee', symbol: '₹' },
	PHP: { name: 'Philippine peso', symbol: '₱' },
};
