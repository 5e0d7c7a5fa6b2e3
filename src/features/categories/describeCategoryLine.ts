import { type Category, getDeductiblePercent } from '../../domain/categories/category';
import { formatLine } from '../../domain/tax/scheduleC';
import { joinCaption } from '../../domain/text/formatting';

/** "Line 24b Deductible meals · 50%" */
export function describeCategoryLine(category: Category, taxYear: number): string {
  const percent = getDeductiblePercent(category, taxYear);
  return joinCaption(formatLine(category.lineId, taxYear), category.lineId !== null && percent < 100 && `${percent}%`);
}
