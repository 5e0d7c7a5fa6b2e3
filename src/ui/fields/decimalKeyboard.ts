/** The decimal pad offers only the region's separator, and amounts need a period. */
export const DECIMAL_KEYBOARD_TYPE = (1.5).toLocaleString().includes('.') ? 'decimal-pad' : 'numbers-and-punctuation';
