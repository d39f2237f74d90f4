import type { ReactElement } from 'react';
import { api, unwrapData } from '../../api/client';
import { Failure } from '../Failure';
import { Prompt } from '../Prompt';
import { PublicLayout } from '../PublicLayout';
import { useAsyncResult } from '../use-async-result';
import { PanoramaViewer } from './PanoramaViewer';

/** The address holds only an id, so that this page cannot display another site's image. */
async function fetchPanorama(): Promise<{ name: string; url: string }> {
  const spaceId = new URLSearchParams(location.search).get('space');
  const { items } = await unwrapData(api.GET('/tour-spaces'));
  const space = items.find(({ id }) => id === spaceId);
  if (!space?.panoramaUrl) {
    throw new Error('Este espaço não está mais no tour virtual.');
  }
  return { name: space.name, url: space.panoramaUrl };
}

export function TourPage(): ReactElement {
  const { data: panorama, error } = useAsyncResult(fetchPanorama);
  if (error) {
    return (
      <PublicLayout title="Tour virtual">
        <Failure message={error.message} />
      </PublicLayout>
    );
  }
  return (
    <div className="panorama-frame">
      {panorama ? (
        <PanoramaViewer {...panorama} />
      ) : (
        <Prompt text="Carregando…" />
      )}
    </div>
  );
}
