import { useLocalSearchParams } from 'expo-router';

import { CustomCategorySheet } from '@/components/categories/CustomCategorySheet';
import { LimitReachedSheet, MissingRecordSheet } from '@/components/layout/MessageSheet';
import { MAX_CUSTOM_CATEGORY_COUNT } from '@/constants/limits';
import { useInitialSelector } from '@/hooks/useInitialSelector';
import { selectCategories } from '@/store/selectors/categories';

export default function CustomCategoryScreen() {
	const { id } = useLocalSearchParams();
	const customCategories = useInitialSelector(selectCategories).filter(({ builtIn }) => !builtIn);
	const category = customCategories.find((customCategory) => customCategory.id === id) ?? null;

	if (id && !category) return <MissingRecordSheet recordName="category" />;
	if (!category && customCategories.length >= MAX_CUSTOM_CATEGORY_COUNT) {
		return <LimitReachedSheet limit={MAX_CUSTOM_CATEGORY_COUNT} recordsName="custom categories" />;
	}
	return <CustomCategorySheet category={category} />;
}
