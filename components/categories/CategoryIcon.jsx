import { useSelector } from 'react-redux';

import { IconTile } from '@/components/ui/IconTile';
import { useCategoryColor } from '@/hooks/useCategoryColor';
import { selectCategoryById } from '@/store/selectors/categories';

export function CategoryIcon({ categoryId, size }) {
	const getCategoryColor = useCategoryColor();
	// A sheet can outlive its deleted category for one render.
	const icon = useSelector((state) => selectCategoryById(state, categoryId)?.icon);
	return <IconTile icon={icon} color={getCategoryColor(categoryId)} size={size} />;
}
