import { mountPublicPage } from '../mount-public-page';
import { AccountDeletionPage } from './AccountDeletionPage';

mountPublicPage(<AccountDeletionPage />);
