import { cx } from 'class-variance-authority';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CategoryIcon } from '@/components/categories/CategoryIcon';
import { ReceiptThumbnail } from '@/components/receipts/ReceiptThumbnail';
import { Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DetailText, FIGURE_STYLE, Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useCurrencyFormatter } from '@/hooks/useCurrencyFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useShowToast } from '@/hooks/useShowToast';
import { isUnfiled } from '@/lib/countdown';
import { formatDate } from '@/lib/dates';
import { selectCategoryById } from '@/store/selectors/categories';
import { markClaimFiled } from '@/store/thunks/expenses';

const LATE_LABEL = 'After the deadline';
// A longer amount goes under the category name instead of beside it.
const MAX_INLINE_AMOUNT_LENGTH = 9;

function UnfiledClaimLine({ expense }) {
	const dispatch = useDispatch();
	const showToast = useShowToast();
	const { haptics } = useServices();

	function fileClaim() {
		haptics.playSuccess();
		dispatch(markClaimFiled(expense));
		showToast('success', 'Marked as filed.');
	}

	return (
		<View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-2 pb-1 pl-[54px]">
			<Text variant="detailLabel" tone="warning">
				Still to claim
			</Text>
			<Chip label="Mark filed" icon="check" onPress={fileClaim} />
		</View>
	);
}

/** isFirst and isLast round the corners of the month's card, which has no view of its own. */
export const ExpenseRow = memo(function ExpenseRow({ expense, isLate, isFirst, isLast }) {
	const { formatAmount } = useCurrencyFormatter();
	const isLargeText = useIsLargeText();
	const isNarrow = useIsNarrowScreen();
	const { id, amount, categoryId, date, note, receiptPath, claimStatus } = expense;
	const categoryName = useSelector((state) => selectCategoryById(state, categoryId).name);
	const detail = [formatDate(date, 'short'), claimStatus === 'filed' && 'Claim filed', note]
		.filter(Boolean)
		.join(' · ');

	const amountText = formatAmount(amount);
	const isStacked = isLargeText || isNarrow || amountText.length > MAX_INLINE_AMOUNT_LENGTH;
	const spokenParts = [
		categoryName,
		isStacked && amountText,
		detail,
		isLate && LATE_LABEL,
		!isStacked && amountText,
	];
	const openExpense = () => router.navigate({ pathname: '/expense', params: { id } });
	const amountLabel = (
		<Text variant="label" style={FIGURE_STYLE}>
			{amountText}
		</Text>
	);

	return (
		<View className={cx('bg-card px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
			{!isFirst && <Divider />}
			<View className="flex-row items-center gap-2">
				<Pressable
					role="button"
					aria-label={spokenParts.filter(Boolean).join(', ')}
					className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
					onPress={openExpense}
				>
					<CategoryIcon categoryId={categoryId} />
					<View className="flex-1">
						<Text variant="label">{categoryName}</Text>
						{isStacked && amountLabel}
						<DetailText numberOfLines={2}>{detail}</DetailText>
						{isLate && (
							<Text variant="detailLabel" tone="warning">
								{LATE_LABEL}
							</Text>
						)}
					</View>
				</Pressable>
				{receiptPath !== null && <ReceiptThumbnail receiptPath={receiptPath} />}
				{/* Extends the row's touch target past the thumbnail, which is a separate control. */}
				{!isStacked && (
					<Pressable
						accessible={false}
						tabIndex={-1}
						className="min-w-16 items-end justify-center self-stretch active:opacity-60"
						onPress={openExpense}
					>
						{amountLabel}
					</Pressable>
				)}
			</View>
			{isUnfiled(expense) && <UnfiledClaimLine expense={expense} />}
		</View>
	);
});
