import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ENTITY_TYPES } from '../../domain/businesses/business';
import { UNCATEGORIZED } from '../../domain/categories/bundledCategories';
import { getCategory, getCategoryKind } from '../../domain/categories/categoryCatalog';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getFiscalYear } from '../../domain/dates/periods';
import type { ItemKind } from '../../domain/items/item';
import { isVehicleCost } from '../../domain/tax/allowance';
import { joinCaption } from '../../domain/text/formatting';
import { PickerRow } from '../../ui/fields/PickerRow';
import type { FormBinding } from '../../ui/fields/TextField';
import { useBusinessScopeQuery } from '../businesses/queries';
import { useServices } from '../shell/servicesContext';
import { CategorySheet } from './CategorySheet';
import { describeCategoryLine } from './describeCategoryLine';
import { useCategoryCatalog } from './queries';

type CategoryFieldProps<Values extends FieldValues> = FormBinding<Values, string> & {
  itemKind: ItemKind;
  /** With `date`, it decides which year's Schedule C lines are shown. */
  businessId: string;
  date: CalendarDate | null;
  isProposed?: boolean;
  onChange?(categoryId: string): void;
};

export function CategoryField<Values extends FieldValues>({
  control,
  name,
  itemKind,
  businessId,
  date,
  isProposed,
  onChange,
}: CategoryFieldProps<Values>): ReactNode {
  const { clock } = useServices();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const category = getCategory(useCategoryCatalog(), field.value);
  const isChosen = category.id !== UNCATEGORIZED.id;
  const business = useBusinessScopeQuery().data?.visibleBusinesses.find(({ id }) => id === businessId);
  const filesScheduleC = business !== undefined && ENTITY_TYPES[business.entityType].filesScheduleC;
  const taxYear = filesScheduleC ? getFiscalYear(date ?? clock.getToday(), business.fiscalStartMonth) : null;

  function selectCategory(categoryId: string): void {
    field.onChange(categoryId);
    onChange?.(categoryId);
  }
  return (
    <>
      <PickerRow
        label="Category"
        valueLabel={isChosen ? category.name : null}
        caption={joinCaption(
          taxYear !== null && isChosen && describeCategoryLine(category, taxYear),
          isVehicleCost(category) && 'Enter the whole cost. Your miles decide the business share',
        )}
        isProposed={isProposed}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategorySheet
          kind={getCategoryKind(itemKind)}
          taxYear={taxYear}
          categoryId={category.id}
          onChange={selectCategory}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
