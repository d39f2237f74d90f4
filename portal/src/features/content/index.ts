import {
  BadgePercent,
  FileText,
  MapPin,
  Newspaper,
  Rotate3d,
  Tags,
  UsersRound,
} from 'lucide-react';
import { lazy } from 'react';
import type { StaffRole } from '../../auth/roles';
import type { Feature } from '../feature';
import { BenefitCreate, BenefitEdit } from './benefits/BenefitForm';
import { BenefitList } from './benefits/BenefitList';
import { CategoryCreate, CategoryEdit } from './categories/CategoryForm';
import { CategoryList } from './categories/CategoryList';
import { LeaderCreate, LeaderEdit } from './leaders/LeaderForm';
import { LeaderList } from './leaders/LeaderList';
import { LocationCreate, LocationEdit } from './locations/LocationForm';
import { LocationList } from './locations/LocationList';
import { NewsList } from './news/NewsList';
import { PageList } from './pages/PageList';
import { TourSpaceList } from './tour-spaces/TourSpaceList';
import { DraftNewsTile, ScheduledNewsTile } from './news/news-tiles';

// These forms load the editor or the panorama viewer.
const NewsCreate = lazy(async () => ({
  default: (await import('./news/NewsForm')).NewsCreate,
}));
const NewsEdit = lazy(async () => ({
  default: (await import('./news/NewsForm')).NewsEdit,
}));
const PageEdit = lazy(async () => ({
  default: (await import('./pages/PageForm')).PageEdit,
}));
const TourSpaceCreate = lazy(async () => ({
  default: (await import('./tour-spaces/TourSpaceForm')).TourSpaceCreate,
}));
const TourSpaceEdit = lazy(async () => ({
  default: (await import('./tour-spaces/TourSpaceForm')).TourSpaceEdit,
}));

const roles: StaffRole[] = ['communications'];
const department = 'communications';

export const contentFeature: Feature = {
  sections: [
    {
      name: 'news',
      roles,
      menu: { department, label: 'Notícias', icon: Newspaper },
      list: NewsList,
      create: NewsCreate,
      edit: NewsEdit,
    },
    {
      name: 'benefits',
      roles,
      menu: { department, label: 'Benefícios', icon: BadgePercent },
      list: BenefitList,
      create: BenefitCreate,
      edit: BenefitEdit,
    },
    {
      name: 'categories',
      roles,
      menu: { department, label: 'Categorias', icon: Tags },
      list: CategoryList,
      create: CategoryCreate,
      edit: CategoryEdit,
    },
    {
      name: 'locations',
      roles,
      menu: { department, label: 'Locais', icon: MapPin },
      list: LocationList,
      create: LocationCreate,
      edit: LocationEdit,
    },
    {
      name: 'tour-spaces',
      roles,
      menu: { department, label: 'Tour virtual', icon: Rotate3d },
      list: TourSpaceList,
      create: TourSpaceCreate,
      edit: TourSpaceEdit,
    },
    {
      name: 'pages',
      roles,
      menu: { department, label: 'Páginas', icon: FileText },
      list: PageList,
      edit: PageEdit,
    },
    {
      name: 'leaders',
      roles,
      menu: { department, label: 'Diretoria', icon: UsersRound },
      list: LeaderList,
      create: LeaderCreate,
      edit: LeaderEdit,
    },
  ],
  dashboardTiles: [
    { name: 'draft-news', roles, component: DraftNewsTile },
    { name: 'scheduled-news', roles, component: ScheduledNewsTile },
  ],
};
