import type { ReactElement } from 'react';
import { api, unwrapData } from '../../api/client';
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

export function TourPage(): ReactElement | undefined {
  const { data: panorama, error } = useAsyncResult(fetchPanorama);
  if (error) {
    return (
      <PublicLayout title="Tour virtual">
        <p role="alert" className="notice warning">
          {error.message}
        </p>
        <button
          type="button"
          className="button secondary"
          onClick={() => location.reload()}
        >
          Tentar de novo
        </button>
      </PublicLayout>
    );
  }
  return (
    panorama && (
      <div style={{ position: 'fixed', inset: 0 }}>
        <PanoramaViewer {...panorama} />
      </div>
    )
  );
}
