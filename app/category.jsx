import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import { CategoryDetailSheet } from '@/components/checklist/CategoryDetailSheet';
import { MissingRecordSheet } from '@/components/layout/MessageSheet';
import { selectCategoryById } from '@/store/selectors/categories';

export default function CategoryScreen() {
	const { id } = useLocalSearchParams();
	const category = useSelector((state) => selectCategoryById(state, id));
	if (!category) return <MissingRecordSheet recordName="category" />;
	return <CategoryDetailSheet category={category} />;
}
