import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CategoryIcon } from '@/components/categories/CategoryIcon';
import { ChoiceTile } from '@/components/categories/ChoiceTile';
import { ControlledField } from '@/components/form/ControlledField';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectCategories } from '@/store/selectors/categories';

const TILE_COUNT = 8;

/** Returns the first categories and Other. A selection outside them takes the slot before Other. */
function listTileCategories(categories, selectedId) {
	const tileCategories = [...categories.slice(0, TILE_COUNT - 1), categories.at(-1)];
	const selectedCategory = categories.find(({ id }) => id === selectedId);
	if (selectedCategory && !tileCategories.includes(selectedCategory)) {
		tileCategories[TILE_COUNT - 2] = selectedCategory;
	}
	return tileCategories;
}

function CategoryInput({ value, onChange }) {
	const categories = useSelector(selectCategories);
	const isLargeText = useIsLargeText();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<View className="-mt-3">
			<View className="flex-row flex-wrap items-center justify-between px-1">
				<Text variant="detailLabel">Category</Text>
				<TextButton label="All categories" onPress={() => setIsSheetOpen(true)} />
			</View>
			<View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-1.5">
				{listTileCategories(categories, value).map(({ id, name }) => (
					<ChoiceTile
						key={id}
						label={name}
						isSelected={id === value}
						className={isLargeText ? 'w-[48%]' : 'w-[22%] min-w-[80px]'}
						onSelect={() => onChange(id)}
					>
						<CategoryIcon categoryId={id} size={40} />
						<Text
							variant="captionLabel"
							className="max-w-full text-center"
							maxFontSizeMultiplier={1.7}
						>
							{name}
						</Text>
					</ChoiceTile>
				))}
			</View>
			{isSheetOpen && (
				<OptionSheet
					title="All categories"
					options={categories.map(({ id, name }) => ({
						value: id,
						label: name,
						leading: <CategoryIcon categoryId={id} size={34} />,
					}))}
					value={value}
					onChange={onChange}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</View>
	);
}

export function CategoryField({ control }) {
	return (
		<ControlledField
			control={control}
			name="categoryId"
			renderInput={({ value, onChange }) => <CategoryInput value={value} onChange={onChange} />}
		/>
	);
}
