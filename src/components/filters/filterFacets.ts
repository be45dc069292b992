import { CATEGORY_ICONS } from '@/components/icons/categoryIcons';
import type { IconName } from '@/components/icons/Icon';
import { type FilterSet, IMPACT_FILTERS, type ImpactFilter } from '@/lib/filters/filterSet';
import { BOROUGH_LABELS, BOROUGHS } from '@/lib/permits/borough';
import { CATEGORIES, CATEGORY_LABELS } from '@/lib/permits/category';

export type FilterOption = {
  label: string;
  icon?: IconName;
  isSelected: (filters: FilterSet) => boolean;
  /** The filters after a press on the option. */
  toggle: (filters: FilterSet) => FilterSet;
};

/** One chip and its sheet. */
export type FilterFacet = {
  key: keyof FilterSet;
  name: string;
  icon: IconName;
  role: 'radio' | 'checkbox';
  options: FilterOption[];
  listSelectedLabels: (filters: FilterSet) => string[];
};

const IMPACT_LABELS: Record<ImpactFilter, string> = {
  all: 'Any score',
  '50+': '50+ Medium and above',
  '70+': '70+ High and above',
  '85+': '85+ Top tier',
};

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export const FILTER_FACETS: FilterFacet[] = [
  {
    key: 'impact',
    name: 'Impact',
    icon: 'chart-bar',
    role: 'radio',
    options: IMPACT_FILTERS.map((impact) => ({
      label: IMPACT_LABELS[impact],
      isSelected: (filters) => filters.impact === impact,
      toggle: (filters) => ({ ...filters, impact }),
    })),
    listSelectedLabels: ({ impact }) => (impact === 'all' ? [] : [impact]),
  },
  {
    key: 'categories',
    name: 'Category',
    icon: 'shape-outline',
    role: 'checkbox',
    options: CATEGORIES.map((category) => ({
      label: CATEGORY_LABELS[category],
      icon: CATEGORY_ICONS[category],
      isSelected: (filters) => filters.categories.includes(category),
      toggle: (filters) => ({ ...filters, categories: toggleItem(filters.categories, category) }),
    })),
    listSelectedLabels: ({ categories }) => categories.map((category) => CATEGORY_LABELS[category]),
  },
  {
    key: 'boroughs',
    name: 'Borough',
    icon: 'map-marker-outline',
    role: 'checkbox',
    options: BOROUGHS.map((borough) => ({
      label: BOROUGH_LABELS[borough],
      isSelected: (filters) => filters.boroughs.includes(borough),
      toggle: (filters) => ({ ...filters, boroughs: toggleItem(filters.boroughs, borough) }),
    })),
    listSelectedLabels: ({ boroughs }) => boroughs.map((borough) => BOROUGH_LABELS[borough]),
  },
];
