import {
  createScreen,
  createTabScreen,
  extendScreen,
  pressControl,
  waitForText,
  type AppScreen,
  type Texts,
} from './app-screen';
import type { RecordReader } from './demo-records';

/** The screens of what the union publishes. */
export async function listContentScreens(
  texts: Texts,
  { getRecord, findItem }: RecordReader,
): Promise<AppScreen[]> {
  const articleId = (await findItem('/news')).id;
  const { coverUrl } = await getRecord(`/news/${articleId}`);
  const { pdfUrl } = await getRecord('/pages/bylaws');
  const locations = createScreen('Locations');
  return [
    createTabScreen('News'),
    extendScreen(
      createTabScreen('News'),
      'NewsNoResults',
      pressControl(texts.common.search),
      app => app.page.getByRole('searchbox').fill('zzz'),
      waitForText(texts.lists.noResultsTitle),
    ),
    createScreen('NewsArticle', { articleId }),
    createScreen('NewsGallery', {
      urls: [coverUrl],
      thumbnailUrls: [coverUrl],
      initialIndex: 0,
    }),
    createTabScreen('Benefits'),
    createScreen('Benefit', { benefitId: (await findItem('/benefits')).id }),
    createScreen('TourList'),
    createScreen('TourViewer', await findItem('/tour-spaces')),
    locations,
    extendScreen(
      locations,
      'LocationSheet',
      pressControl((await findItem('/locations')).name),
    ),
    extendScreen(
      locations,
      'LocationList',
      pressControl(texts.locations.views.list, 'tab'),
    ),
    createScreen('About'),
    ...['leadership', 'history', 'headquarters', 'bylaws', 'privacy'].map(
      slug => createScreen('UnionPage', { slug }, `UnionPage-${slug}`),
    ),
    createScreen('UnionPagePdf', { slug: 'bylaws', pdfUrl }),
  ];
}
