import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ChoiceTile } from '@/components/categories/ChoiceTile';
import { ControlledField } from '@/components/form/ControlledField';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { IconTile } from '@/components/ui/IconTile';
import { CUSTOM_CATEGORY_ICONS } from '@/constants/categories';
import { useServices } from '@/context/ServicesContext';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useShowToast } from '@/hooks/useShowToast';
import { createCategorySchema } from '@/schemas/categoryForm';
import { selectCategories } from '@/store/selectors/categories';
import { categorySaved } from '@/store/slices/categories';

function IconInput({ value, onChange }) {
	return (
		<View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap gap-2">
			{CUSTOM_CATEGORY_ICONS.map(({ icon, label }) => (
				<ChoiceTile
					key={icon}
					label={label}
					isSelected={icon === value}
					className="w-[22%]"
					onSelect={() => onChange(icon)}
				>
					<IconTile icon={icon} size={46} />
				</ChoiceTile>
			))}
		</View>
	);
}

/** `category` is null for a new one. */
export function CustomCategorySheet({ category }) {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const { ids } = useServices();
	const otherNames = useSelector(selectCategories)
		.filter(({ id }) => id !== category?.id)
		.map(({ name }) => name);

	function saveCategory(fields) {
		const baseCategory = category ?? { id: ids.createId(), builtIn: false, state: 'none' };
		dispatch(categorySaved({ ...baseCategory, ...fields }));
		showToast('success', `${fields.name} is on your checklist.`);
	}

	const { form, submitForm } = useSheetForm({
		schema: createCategorySchema({ otherNames }),
		defaultValues: {
			name: category?.name ?? '',
			icon: category?.icon ?? CUSTOM_CATEGORY_ICONS[0].icon,
		},
		onSave: saveCategory,
	});

	return (
		<Sheet title={category ? 'Edit category' : 'New category'} onSave={submitForm}>
			<TextField
				control={form.control}
				name="name"
				label="Name"
				placeholder="Hearing, baby care, lab tests…"
				autoFocus={!category}
			/>
			<ControlledField
				control={form.control}
				name="icon"
				label="Icon"
				renderInput={({ value, onChange }) => <IconInput value={value} onChange={onChange} />}
			/>
		</Sheet>
	);
}
