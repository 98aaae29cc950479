import { useDispatch } from 'react-redux';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { categoryStateChanged } from '@/store/slices/categories';

const STATE_OPTIONS = [
	{ value: 'none', label: 'None' },
	{ value: 'planned', label: 'Planned', emphasis: 'accent' },
	{ value: 'done', label: 'Done', emphasis: 'primary' },
];

export function CategoryStateControl({ category }) {
	const dispatch = useDispatch();
	return (
		<SegmentedControl
			label={category.name}
			options={STATE_OPTIONS}
			value={category.state}
			onChange={(state) => dispatch(categoryStateChanged({ id: category.id, state }))}
		/>
	);
}
