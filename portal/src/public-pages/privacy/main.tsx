import { mountPublicPage } from '../mount-public-page';
import { PrivacyPage } from './PrivacyPage';

mountPublicPage(<PrivacyPage />);
