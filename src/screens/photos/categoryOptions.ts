import {CircleCheck, Gauge, History, Package, TriangleAlert, Wrench} from '../../components/icons';
import type {SelectOption} from '../../components/ui';
import type {Translate} from '../../i18n/locale';
import {PHOTO_CATEGORIES, type PhotoCategory} from '../../types/photo';

const CATEGORY_ICONS = {
  before: History,
  work: Wrench,
  after: CircleCheck,
  defect: TriangleAlert,
  reading: Gauge,
  material: Package,
};

/** The category of a photo until the user selects one. */
export const DEFAULT_CATEGORY: PhotoCategory = 'work';

export const getCategoryOptions = (t: Translate): SelectOption<PhotoCategory>[] =>
  PHOTO_CATEGORIES.map(value => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
