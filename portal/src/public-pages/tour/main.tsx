import { mountPublicPage } from '../mount-public-page';
import { TourPage } from './TourPage';

mountPublicPage(<TourPage />);
