// Words that frame a question or name a recipient and do not identify an item. Negations such as
// "not" and "without" are absent on purpose: ignoring one would reverse the answer.
export const STOP_WORDS = [
	...['is', 'are', 'can', 'could', 'do', 'does', 'will', 'would', 'what', 'about', 'how'],
	...['a', 'an', 'the', 'i', 'we', 'my', 'our', 'it', 'some', 'any', 'new'],
	...['and', 'or', 'for', 'of', 'on', 'to', 'by', 'with', 'under', 'as'],
	...['eligible', 'covered', 'cover', 'count', 'qualify', 'allowed', 'approved', 'reimbursable'],
	...['buy', 'get', 'use', 'pay', 'spend', 'claim', 'fsa', 'hsa', 'card', 'money'],
	...['kid', 'kids', 'childrens', 'expense', 'expenses'],
];
