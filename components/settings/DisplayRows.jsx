import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { RowGroup } from '@/components/ui/Card';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { CURRENCIES } from '@/constants/currencies';
import { selectAppearance, selectCurrencyCode } from '@/store/selectors/settings';
import { settingsUpdated } from '@/store/slices/settings';

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([currencyCode, { name, symbol }]) => ({
	value: currencyCode,
	label: `${name} (${symbol})`,
}));

const APPEARANCE_OPTIONS = [
	{ value: 'system', label: 'System' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
];

function OptionRow({ icon, title, valueText, ...sheetProps }) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<Row icon={icon} title={title} value={valueText} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && (
				<OptionSheet title={title} onClose={() => setIsSheetOpen(false)} {...sheetProps} />
			)}
		</>
	);
}

export function DisplayRows() {
	const dispatch = useDispatch();
	const currencyCode = useSelector(selectCurrencyCode);
	const appearance = useSelector(selectAppearance);
	return (
		<RowGroup>
			<OptionRow
				icon="currency-usd"
				title="Currency"
				description="This changes only the symbol. Your amounts are not converted."
				valueText={currencyCode}
				options={CURRENCY_OPTIONS}
				value={currencyCode}
				onChange={(value) => dispatch(settingsUpdated({ currencyCode: value }))}
			/>
			<OptionRow
				icon="theme-light-dark"
				title="Appearance"
				valueText={APPEARANCE_OPTIONS.find(({ value }) => value === appearance).label}
				options={APPEARANCE_OPTIONS}
				value={appearance}
				onChange={(value) => dispatch(settingsUpdated({ appearance: value }))}
			/>
		</RowGroup>
	);
}
