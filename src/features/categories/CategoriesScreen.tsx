import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { UNCATEGORIZED } from '../../domain/categories/bundledCategories';
import { groupCategories } from '../../domain/categories/groupCategories';
import { getYear } from '../../domain/dates/calendarDate';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { useServices } from '../shell/servicesContext';
import { describeCategoryLine } from './describeCategoryLine';
import { useCategoryCatalog } from './queries';

export function CategoriesScreen(): ReactNode {
  const taxYear = getYear(useServices().clock.getToday());
  const categories = [...useCategoryCatalog().values()].filter(({ id }) => id !== UNCATEGORIZED.id);
  return (
    <Screen
      title="Categories"
      footer={<Button variant="filled" symbol="plus" label="Add a category" onPress={() => router.push('/category')} />}
    >
      {groupCategories(categories).map((group) => (
        <ListSection key={group.title} title={group.title}>
          {group.categories.map((category) => (
            <LinkRow
              key={category.id}
              symbol={category.symbol}
              title={category.name}
              subtitle={describeCategoryLine(category, taxYear)}
              href={{ pathname: '/category', params: { id: category.id } }}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
