import { mountPublicPage } from '../mount-public-page';
import { DeclarationCheckPage } from './DeclarationCheckPage';

mountPublicPage(<DeclarationCheckPage />);
