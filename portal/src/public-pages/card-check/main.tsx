import { mountPublicPage } from '../mount-public-page';
import { CardCheckPage } from './CardCheckPage';
import './card-check.css';

mountPublicPage(<CardCheckPage />);
