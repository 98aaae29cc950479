export const selectCalculator = (state) => state.calculator;
